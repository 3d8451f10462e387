import { SIZE, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import {
  computeWorkload,
  findFirstOverload,
  findNearestBookedDate,
  listPeople,
  listWorkingDates,
  type WorkloadRow,
} from '@Scheduling/workload';
import type { DateRange, IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { addDays } from '@Utils/dates';
import { getWeekStart } from '@Utils/getWeekStart';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { WEEK_GAP } from './useDayColumns';

const MIN_NAME_WIDTH = 90;
const MAX_NAME_WIDTH = 200;

interface Workload {
  period: DateRange;
  dates: IsoDate[];
  rows: WorkloadRow[];
  /** The first overload after `period`. */
  nextOverloadDate: IsoDate | null;
  /** Set only when nobody has hours in `period`. */
  nearestBookedDate: IsoDate | null;
  /** Null when the days leave no room for a name column; names then go above their cells. */
  nameWidth: number | null;
}

/** Computes the whole weeks that fit the window, starting with the week of `date`. */
export function useWorkload(dataList: readonly ProjectData[], date: IsoDate): Workload {
  const { weekdays } = useDateFormatter();
  const { contentWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const people = useMemo(() => listPeople(dataList), [dataList]);

  const gridWidth = contentWidth - 2 * SPACING.page;
  const daysPerWeek = new Set(dataList.flatMap((data) => data.calendar.workWeek)).size;
  const weekWidth = daysPerWeek * SIZE.touchTarget + WEEK_GAP;
  const weekCount = Math.max(1, Math.floor((gridWidth - MAX_NAME_WIDTH) / weekWidth));
  const start = getWeekStart(date, weekdays);

  const workload = useMemo(() => {
    const period = { start, end: addDays(start, weekCount * 7 - 1) };
    const dates = listWorkingDates(dataList, period);
    const rows = computeWorkload(people, dates);
    const hasHours = rows.some((row) => row.totalHours > 0);
    return {
      period,
      dates,
      rows,
      nextOverloadDate: findFirstOverload(people, addDays(period.end, 1)),
      nearestBookedDate: hasHours ? null : findNearestBookedDate(people, period.end),
    };
  }, [dataList, people, start, weekCount]);

  const freeWidth = gridWidth - workload.dates.length * SIZE.touchTarget;
  const hasNameColumn = freeWidth >= MIN_NAME_WIDTH * fontScale;
  return { ...workload, nameWidth: hasNameColumn ? Math.min(freeWidth, MAX_NAME_WIDTH) : null };
}
