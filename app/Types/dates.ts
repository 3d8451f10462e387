/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type IsoDate = string;

/** An instant as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

/** An ISO weekday: 1 is Monday, 7 is Sunday. */
export type IsoWeekday = number;

/** A range of calendar dates that includes both ends. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}
