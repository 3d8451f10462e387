import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SwitchRow } from '@Components/SwitchRow';
import { PAPER_SIZES, TIMELINE_LAYOUTS } from '@Reports/types';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportForm } from '../hooks/useReportForm';

export function PaperFields({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation();
  const { sections, paperSize, timelineLayout, hasSealBoxes } = form.options;
  return (
    <Section title={t('report.paper')}>
      <SegmentedControl
        label={t('report.paperSize')}
        options={PAPER_SIZES.map((value) => ({ value, label: value }))}
        value={paperSize}
        onChange={form.setPaperSize}
      />
      {sections.includes('schedule') && (
        <SegmentedControl
          label={t('report.layout.title')}
          options={TIMELINE_LAYOUTS.map((value) => ({ value, label: t(`report.layout.${value}`) }))}
          value={timelineLayout}
          onChange={form.setTimelineLayout}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon={Stamp}
          title={t('report.seals.title')}
          subtitle={t('report.seals.description')}
          value={hasSealBoxes}
          onChange={form.setHasSealBoxes}
        />
      </RowGroup>
    </Section>
  );
}
