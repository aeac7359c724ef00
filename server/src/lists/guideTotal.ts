import type {GuideFilter} from '../../../domain/api/lists';
import {ALL_TIME} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {buildDimensionCondition, type Filter} from '../rollups/dimensions';
import {
  DUE_DATE_FACT,
  ITEM_FACT,
  ITEM_REJECTION_FACT,
  PAYMENT_FACT,
  STATUS_FACT,
  SUBMISSION_FACT,
} from '../rollups/facts';
import {withKey} from '../rollups/sumFact';
import type {GuideSelection} from './guideSelection';
import {sumFactTotal, type Total} from './totals';

/** The number of guides is the number of payments, less those that follow another in the period. */
const sumReceivedByGuide = (db: Connection, filter: Filter): Total => {
  const payments = sumFactTotal(db, PAYMENT_FACT, 'count', 'received', filter);
  const repeats = db.getRow<{count: number}>(
    `SELECT count(*) AS count FROM payments f INDEXED BY repeatPaymentsByDate
     WHERE ${buildDimensionCondition(filter)} AND ${PAYMENT_FACT.condition}
       AND f.paidOn BETWEEN @from AND @to AND f.previousPaidOn >= @from`,
    filter,
  );
  return {count: payments.count - repeats.count, amount: payments.amount};
};

const findBasisTotal = (
  db: Connection,
  filter: Filter,
  {basis}: GuideFilter,
): Total | undefined => {
  switch (basis) {
    case undefined:
      return sumFactTotal(db, STATUS_FACT, 'count', 'billed', filter);
    case 'billed':
      return sumFactTotal(db, SUBMISSION_FACT, 'count', 'billed', filter);
    case 'open':
    case 'outstanding':
      return sumFactTotal(db, SUBMISSION_FACT, 'openCount', 'open', filter);
    case 'received':
      return sumReceivedByGuide(db, filter);
    case 'wonUnpaid':
      return undefined;
    default:
      return sumFactTotal(db, SUBMISSION_FACT, `${basis}Count`, basis, filter);
  }
};

/** Returns undefined when no rollup has the dimensions that `query` filters by. */
const findRollupTotal = (
  db: Connection,
  filter: Filter,
  query: GuideFilter,
): Total | undefined => {
  const {basis, status, procedureCode, dueFrom, dueTo} = query;
  const hasDueRange = Boolean(dueFrom ?? dueTo);
  const keyFilterCount = [status, procedureCode, hasDueRange].filter(
    Boolean,
  ).length;
  if (keyFilterCount === 0) {
    return findBasisTotal(db, filter, query);
  }
  if (keyFilterCount > 1) {
    return undefined;
  }
  if (status && status !== 'overdue' && basis === undefined) {
    return sumFactTotal(
      db,
      STATUS_FACT,
      'count',
      'billed',
      withKey(filter, status),
    );
  }
  if (procedureCode && basis === 'billed') {
    return sumFactTotal(
      db,
      ITEM_FACT,
      'count',
      'billed',
      withKey(filter, procedureCode),
    );
  }
  if (procedureCode && basis === 'rejected') {
    return sumFactTotal(
      db,
      ITEM_REJECTION_FACT,
      'count',
      'rejected',
      withKey(filter, procedureCode),
    );
  }
  if (hasDueRange && basis === 'open') {
    return sumFactTotal(db, DUE_DATE_FACT, 'count', 'open', {
      ...filter,
      keyRange: [dueFrom ?? ALL_TIME.from, dueTo ?? ALL_TIME.to],
    });
  }
  return undefined;
};

export const sumGuides = (
  db: Connection,
  query: GuideFilter,
  {filter, search, source, amount, params}: GuideSelection,
): Total => {
  const rollupTotal = search ? undefined : findRollupTotal(db, filter, query);
  return (
    rollupTotal ??
    db.getRow(
      `SELECT count(*) AS count, coalesce(sum(${amount}), 0) AS amount ${source}`,
      params,
    )
  );
};
