import { UNBOUNDED } from './graph';
import type { ScheduleRow, Span } from './types';
import type { WorkingCalendar } from './workingCalendar';

/** Accumulates the figures that a summary, or the project, takes from its leaves. */
export class LeafTotals {
  /** The working days of `start` and `end`. A milestone has a date but no extent. */
  firstDayIndex = UNBOUNDED;
  lastDayIndex = -UNBOUNDED;
  totalFloat = UNBOUNDED;
  private startIndex = UNBOUNDED;
  private endIndex = -UNBOUNDED;
  private leafCount = 0;
  private durationSum = 0;
  private progressSum = 0;
  private weightedProgressSum = 0;

  addLeaf(leaf: ScheduleRow, firstDayIndex: number, lastDayIndex: number): void {
    const { startIndex, endIndex, totalFloat, durationDays, progress } = leaf;
    if (firstDayIndex < this.firstDayIndex) this.firstDayIndex = firstDayIndex;
    if (lastDayIndex > this.lastDayIndex) this.lastDayIndex = lastDayIndex;
    if (totalFloat < this.totalFloat) this.totalFloat = totalFloat;
    if (startIndex < this.startIndex) this.startIndex = startIndex;
    if (endIndex > this.endIndex) this.endIndex = endIndex;
    this.leafCount++;
    this.durationSum += durationDays;
    this.progressSum += progress;
    this.weightedProgressSum += durationDays * progress;
  }

  addTotals(other: LeafTotals): void {
    this.firstDayIndex = Math.min(this.firstDayIndex, other.firstDayIndex);
    this.lastDayIndex = Math.max(this.lastDayIndex, other.lastDayIndex);
    this.totalFloat = Math.min(this.totalFloat, other.totalFloat);
    this.startIndex = Math.min(this.startIndex, other.startIndex);
    this.endIndex = Math.max(this.endIndex, other.endIndex);
    this.leafCount += other.leafCount;
    this.durationSum += other.durationSum;
    this.progressSum += other.progressSum;
    this.weightedProgressSum += other.weightedProgressSum;
  }

  /** Weighted by duration. The plain mean when all leaves are milestones, and 0 without any. */
  getMeanProgress(): number {
    if (this.durationSum > 0) return this.weightedProgressSum / this.durationSum;
    return this.leafCount > 0 ? this.progressSum / this.leafCount : 0;
  }

  /** Returns null without leaves. */
  getSpan(calendar: WorkingCalendar): Span | null {
    if (this.leafCount === 0) return null;
    return {
      start: calendar.getDate(this.firstDayIndex),
      end: calendar.getDate(this.lastDayIndex),
      startIndex: this.startIndex,
      endIndex: this.endIndex,
    };
  }
}
