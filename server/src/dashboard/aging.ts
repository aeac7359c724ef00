import {getDueRange, type DueRangeName} from '../../../domain/aging';
import type {Dashboard} from '../../../domain/api/dashboard';
import type {IsoDate} from '../../../domain/dates';
import {sumBy, toMoney} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {toOpenFilter, type Filter} from '../rollups/dimensions';
import {DUE_DATE_FACT} from '../rollups/facts';
import {sumFactBy} from '../rollups/sumFact';

export const getOpenFigures = (
  db: Connection,
  filter: Filter,
  today: IsoDate,
): Pick<Dashboard, 'open' | 'openCount' | 'late' | 'aging' | 'due'> => {
  const byDueDate = [
    ...sumFactBy(
      db,
      DUE_DATE_FACT,
      ['count', 'open'],
      toOpenFilter(filter),
      'key',
    ),
  ];
  const sumRange = (name: DueRangeName) => {
    const {dueFrom, dueTo} = getDueRange(name, today);
    return toMoney(
      sumBy(byDueDate, ([dueDate, {open}]) =>
        dueFrom <= dueDate && dueDate <= dueTo ? open : 0,
      ),
    );
  };
  return {
    open: toMoney(sumBy(byDueDate, ([, {open}]) => open)),
    openCount: sumBy(byDueDate, ([, {count}]) => count),
    late: sumRange('late'),
    aging: {
      notDue: sumRange('notDue'),
      days1To30: sumRange('days1To30'),
      days31To60: sumRange('days31To60'),
      days61To90: sumRange('days61To90'),
      over90: sumRange('over90'),
    },
    due: {
      next30Days: sumRange('next30Days'),
      next60Days: sumRange('next60Days'),
    },
  };
};
