import { useLanguage } from '@Hooks/useLanguage';
import { useToday } from '@Hooks/useToday';
import { layOutReport, type ReportLayout } from '@Reports/layOutReport';
import { PageLimitError } from '@Reports/print/pageLimit';
import type { DatedRecords, ReportInput, ReportOptions } from '@Reports/types';
import type { ProjectData } from '@Types/projectData';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export type ReportProblem = 'noTasks' | 'noSections' | 'noPages' | 'tooLarge';

export type LayoutResult =
  { layout: ReportLayout; problem?: undefined } | { layout?: undefined; problem: ReportProblem };

function tryLayOutReport(input: ReportInput): LayoutResult {
  if (input.options.sections.length === 0) return { problem: 'noSections' };
  try {
    const layout = layOutReport(input);
    if (layout.pageSections.length > 0) return { layout };
    return { problem: input.data.tasks.length === 0 ? 'noTasks' : 'noPages' };
  } catch (error) {
    if (error instanceof PageLimitError) return { problem: 'tooLarge' };
    throw error;
  }
}

export function useReportLayout(
  data: ProjectData,
  records: DatedRecords,
  options: ReportOptions,
): LayoutResult {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return useMemo(
    () => tryLayOutReport({ data, records, options, today, language, t }),
    [data, language, options, records, t, today],
  );
}
