import { OptionRow } from '@Components/OptionRow';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { SwitchRow } from '@Components/SwitchRow';
import type { ReportSection } from '@Reports/types';
import Flag from 'lucide-react-native/icons/flag';
import Funnel from 'lucide-react-native/icons/funnel';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportForm } from '../hooks/useReportForm';
import type { LayoutResult } from '../hooks/useReportLayout';
import { SECTION_ICONS } from '../sectionIcons';

interface ContentFieldsProps {
  form: ReportForm;
  result: LayoutResult;
}

export function ContentFields({ form, result }: ContentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { sections, filter } = form.options;
  const filterOptions = form.availableFilters.map(({ type, key, name }) => ({
    value: key,
    label: name,
    description: t(`report.filter.${type}`),
  }));

  function describeSection(section: ReportSection): string | undefined {
    if (!sections.includes(section)) return t('report.excluded');
    if (result.problem === 'tooLarge') return undefined;
    const count = result.layout?.pageSections.filter((other) => other === section).length;
    return count ? t('report.pageCount', { count }) : t('report.noRecords');
  }

  return (
    <Section title={t('report.contents')}>
      <RowGroup>
        {form.availableSections.map((section) => (
          <SwitchRow
            key={section}
            icon={SECTION_ICONS[section]}
            title={t(`report.sections.${section}`)}
            subtitle={describeSection(section)}
            value={sections.includes(section)}
            onChange={() => form.toggleSection(section)}
          />
        ))}
        {sections.includes('schedule') && form.setHasBaseline && (
          <SwitchRow
            icon={Flag}
            title={t('status.baseline.title')}
            value={form.options.hasBaseline}
            onChange={form.setHasBaseline}
          />
        )}
        {sections.includes('schedule') && (
          <SwitchRow
            icon={Zap}
            title={t('status.progressLine')}
            subtitle={t('status.progressLineHint')}
            value={form.options.hasProgressLine}
            onChange={form.setHasProgressLine}
          />
        )}
        {filterOptions.length > 0 && (
          <OptionRow
            icon={Funnel}
            title={t('report.filter.title')}
            options={[{ value: null, label: t('report.filter.none') }, ...filterOptions]}
            value={filter?.key ?? null}
            onChange={form.setFilterKey}
          />
        )}
      </RowGroup>
    </Section>
  );
}
