import {addDays, type IsoDate} from './dates';
import {ALL_TIME} from './periods';

export const AGE_BUCKETS = [
  'notDue',
  'days1To30',
  'days31To60',
  'days61To90',
  'over90',
] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

export const DUE_WINDOWS = ['next30Days', 'next60Days'] as const;
export type DueWindow = (typeof DUE_WINDOWS)[number];

export type DueRangeName = AgeBucket | DueWindow | 'late';

/** The first and last due date of each range, in days from today. Null is unbounded. */
const DAY_OFFSETS: Record<DueRangeName, [number | null, number | null]> = {
  notDue: [0, null],
  days1To30: [-30, -1],
  days31To60: [-60, -31],
  days61To90: [-90, -61],
  over90: [null, -91],
  late: [null, -1],
  next30Days: [0, 30],
  next60Days: [0, 60],
};

export const getDueRange = (
  name: DueRangeName,
  today: IsoDate,
): {dueFrom: IsoDate; dueTo: IsoDate} => {
  const [firstOffset, lastOffset] = DAY_OFFSETS[name];
  return {
    dueFrom: firstOffset === null ? ALL_TIME.from : addDays(today, firstOffset),
    dueTo: lastOffset === null ? ALL_TIME.to : addDays(today, lastOffset),
  };
};

/** A dispute deadline at most this many days away is reported as expiring. */
export const DEADLINE_WARNING_DAYS = 7;
