import { Button } from '@Components/Button';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { useServices } from '@Contexts/RuntimeContext';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import type { CsvInput, ReportSection } from '@Reports/types';
import { useLocales } from 'expo-localization';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportJob } from '../hooks/useExportJob';
import { SECTION_ICONS } from '../sectionIcons';

interface CsvButtonProps extends Pick<CsvInput, 'data' | 'records' | 'range'> {
  sections: readonly ReportSection[];
}

export function CsvButton({ data, records, range, sections }: CsvButtonProps): ReactElement {
  const { t } = useTranslation();
  const { saveCsvFile } = useServices();
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const decimalSeparator = useLocales()[0].decimalSeparator ?? '.';
  const { runningJob, runJob } = useExportJob<ReportSection>(t('report.csv.failed'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function exportSection(section: ReportSection): void {
    setIsSheetOpen(false);
    void runJob(section, async () => {
      const { buildCsvFile } = await import('@Reports/csv/buildCsvFile');
      await saveCsvFile(
        buildCsvFile(section, { data, records, range, today, decimalSeparator, t }),
      );
    });
  }

  function renderRow(section: ReportSection): ReactElement {
    const isSchedule = section === 'schedule';
    const count = (isSchedule ? data.tasks : records[section]).length;
    const scope = isSchedule
      ? t('report.presets.wholeProject')
      : formatRange(range.start, range.end);
    return (
      <ListRow
        key={section}
        icon={SECTION_ICONS[section]}
        title={t(`report.sections.${section}`)}
        subtitle={`${scope} · ${t(`report.csv.counts.${section}`, { count })}`}
        disabled={count === 0}
        onPress={() => exportSection(section)}
      />
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('report.csv.button')}
        isBusy={runningJob !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('report.csv.title')} onClose={() => setIsSheetOpen(false)}>
          {sections.map(renderRow)}
        </Sheet>
      )}
    </>
  );
}
