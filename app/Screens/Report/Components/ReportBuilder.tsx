import { FormScrollView } from '@Components/FormScrollView';
import { Screen } from '@Components/Screen';
import { RADIUS, SPACING } from '@Constants/theme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { usePreventRemove } from '@react-navigation/native';
import { filterRecordsByRange } from '@Reports/datedRecords';
import type { DatedRecords } from '@Reports/types';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReportForm } from '../hooks/useReportForm';
import { useReportLayout } from '../hooks/useReportLayout';
import { ContentFields } from './ContentFields';
import { CsvButton } from './CsvButton';
import { PagesPreview } from './PagesPreview';
import { PaperFields } from './PaperFields';
import { PeriodFields } from './PeriodFields';
import { PreviewCard } from './PreviewCard';
import { PrintActions } from './PrintActions';
import { ProblemView } from './ProblemView';

const FORM_PANE_WIDTH = 420;
/** In a narrower window, the pages are larger above the form than beside it. */
const MIN_TWO_PANE_WIDTH = 1000;

interface ReportBuilderProps {
  data: ProjectData;
  allRecords: DatedRecords;
}

export function ReportBuilder({ data, allRecords }: ReportBuilderProps): ReactElement {
  const { t } = useTranslation();
  const hasTwoPanes = useWindowLayout().contentWidth >= MIN_TWO_PANE_WIDTH;
  const form = useReportForm(data, allRecords);
  const { range, paperSize } = form.options;
  const records = useMemo(() => filterRecordsByRange(allRecords, range), [allRecords, range]);
  const result = useReportLayout(data, records, form.options);
  const { layout, problem } = result;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const showsOnlyPages = isEnlarged && !hasTwoPanes && layout !== undefined;
  usePreventRemove(showsOnlyPages, () => setIsEnlarged(false));

  const pages = t('report.pageCount', { count: layout?.pageSections.length ?? 0 });
  const summary = t('report.preview.summary', { paperSize, pages });
  const printActions = <PrintActions layout={layout} />;
  const header = {
    title: t('report.title'),
    subtitle: hasTwoPanes && layout ? `${data.project.name} · ${summary}` : data.project.name,
    actions: (
      <CsvButton data={data} records={records} range={range} sections={form.availableSections} />
    ),
  };
  const fields = (
    <>
      <PeriodFields form={form} />
      <ContentFields form={form} result={result} />
      <PaperFields form={form} />
    </>
  );

  if (showsOnlyPages) {
    return (
      <Screen
        isFullWidth
        title={t('report.preview.title')}
        subtitle={summary}
        footer={printActions}
      >
        <PagesPreview layout={layout} />
      </Screen>
    );
  }
  if (hasTwoPanes) {
    return (
      <Screen isFullWidth {...header}>
        <View style={styles.panes}>
          <View style={styles.formPane}>
            <FormScrollView>{fields}</FormScrollView>
            <View style={styles.formFooter}>{printActions}</View>
          </View>
          <View style={styles.previewPane}>
            {layout ? <PagesPreview layout={layout} /> : <ProblemView problem={problem} />}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen {...header} footer={printActions}>
      <FormScrollView>
        {layout ? (
          <PreviewCard layout={layout} summary={summary} onPress={() => setIsEnlarged(true)} />
        ) : (
          <ProblemView problem={problem} />
        )}
        {fields}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { width: FORM_PANE_WIDTH },
  formFooter: { padding: SPACING.page },
  previewPane: {
    flex: 1,
    overflow: 'hidden',
    marginRight: SPACING.page,
    marginBottom: SPACING.page,
    borderRadius: RADIUS.card,
  },
});
