import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import { listRecordDates } from '@Reports/datedRecords';
import { listReportFilters } from '@Reports/filters';
import { getPresetRanges, getProjectRange, isLookAhead, type RangePreset } from '@Reports/ranges';
import {
  type DatedRecords,
  type PaperSize,
  REPORT_SECTIONS,
  type ReportFilter,
  type ReportOptions,
  type ReportSection,
  type TimelineLayout,
} from '@Reports/types';
import { isFeatureAvailable } from '@Stores/access';
import { usePreference } from '@Stores/hooks/usePreference';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { DateRange } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { toggleItem } from '@Utils/toggleItem';
import { useMemo, useState } from 'react';

export interface ReportForm {
  options: ReportOptions;
  period: RangePreset | DateRange;
  availableSections: readonly ReportSection[];
  availableFilters: readonly ReportFilter[];
  setPeriod: (period: RangePreset | DateRange) => void;
  toggleSection: (section: ReportSection) => void;
  setFilterKey: (key: string | null) => void;
  setPaperSize: (paperSize: PaperSize) => void;
  setTimelineLayout: (layout: TimelineLayout) => void;
  setHasSealBoxes: (hasSealBoxes: boolean) => void;
  /** Null when no baseline has been saved. */
  setHasBaseline: ((hasBaseline: boolean) => void) | null;
  setHasProgressLine: (hasProgressLine: boolean) => void;
}

function getDefaultPreset({ thisWeek, wholeProject }: Record<RangePreset, DateRange>): RangePreset {
  const isInProgress = wholeProject.start <= thisWeek.end && thisWeek.start <= wholeProject.end;
  return isInProgress ? 'thisWeek' : 'wholeProject';
}

export function useReportForm(data: ProjectData, allRecords: DatedRecords): ReportForm {
  const { project } = data;
  const { role } = useProjectAccess(project);
  const today = useToday();
  const [firstWeekday] = useDateFormatter().weekdays;
  const presetRanges = useMemo(
    () => getPresetRanges(getProjectRange(data, listRecordDates(allRecords)), today, firstWeekday),
    [allRecords, data, firstWeekday, today],
  );
  const availableFilters = useMemo(() => listReportFilters(data), [data]);
  const availableSections = useMemo(
    () =>
      REPORT_SECTIONS.filter(
        (section) => section === 'schedule' || isFeatureAvailable(project, role, section),
      ),
    [project, role],
  );

  const [period, setPeriod] = useState<RangePreset | DateRange>(getDefaultPreset(presetRanges));
  const [excludedSections, setExcludedSections] = useState<ReportSection[]>([]);
  const [filterKey, setFilterKey] = useState<string | null>(null);
  const [timelineLayout, setTimelineLayout] = useState<TimelineLayout>();
  const [paperSize, setPaperSize] = usePreference('paperSize');
  const [hasSealBoxes, setHasSealBoxes] = usePreference('hasSealBoxes');
  const [hasBaseline, setHasBaseline] = useState(true);
  const [hasProgressLine, setHasProgressLine] = useState(false);

  const range = typeof period === 'string' ? presetRanges[period] : period;
  const filter = availableFilters.find(({ key }) => key === filterKey) ?? null;
  const options = useMemo(
    () => ({
      range,
      sections: availableSections.filter((section) => !excludedSections.includes(section)),
      filter,
      paperSize,
      timelineLayout: timelineLayout ?? (isLookAhead(range) ? 'oneSheet' : 'byMonth'),
      hasSealBoxes,
      hasBaseline,
      hasProgressLine,
    }),
    [
      availableSections,
      excludedSections,
      filter,
      hasBaseline,
      hasProgressLine,
      hasSealBoxes,
      paperSize,
      range,
      timelineLayout,
    ],
  );

  return {
    options,
    period,
    availableSections,
    availableFilters,
    setPeriod,
    toggleSection: (section) => setExcludedSections(toggleItem(excludedSections, section)),
    setFilterKey,
    setPaperSize,
    setTimelineLayout,
    setHasSealBoxes,
    setHasBaseline: data.baselineTasks.length > 0 ? setHasBaseline : null,
    setHasProgressLine,
  };
}
