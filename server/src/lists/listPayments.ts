import type {PageWithTotal} from '../../../domain/api/common';
import type {
  PaymentListItem,
  PaymentListQuery,
} from '../../../domain/api/lists';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {
  buildDimensionCondition,
  chooseIndex,
  resolveFilter,
} from '../rollups/dimensions';
import {PAYMENT_FACT} from '../rollups/facts';
import type {Scope} from '../scope';
import {
  ENTRY_COLUMNS,
  ENTRY_JOINS,
  toEntryItem,
  type EntryRow,
} from './entryColumns';
import {sumFactTotal, toListTotal} from './totals';

/** Lists the payments behind Received, newest first. */
export const listPayments = (
  db: Connection,
  scope: Scope,
  query: PaymentListQuery,
): PageWithTotal<PaymentListItem> => {
  const filter = resolveFilter(db, scope, query);
  const cursor = decodeCursor(query.cursor);
  const {condition, dateColumn} = PAYMENT_FACT;
  const rows = db.getRows<EntryRow<PaymentListItem>>(
    `SELECT ${ENTRY_COLUMNS}, f.paidOn, f.reference, ${dateColumn} AS sortKey
     FROM payments f INDEXED BY ${chooseIndex(PAYMENT_FACT, filter)} ${ENTRY_JOINS}
     WHERE ${buildDimensionCondition(filter)} AND ${condition} AND ${dateColumn} BETWEEN @from AND @to
       ${cursor ? `AND (${dateColumn}, f.id) < (@sortKey, @id)` : ''}
     ORDER BY ${dateColumn} DESC, f.id DESC LIMIT @limit + 1`,
    {...filter, ...cursor, limit: query.limit},
  );
  return {
    ...createPage(rows, query.limit, toEntryItem),
    total: toListTotal(
      sumFactTotal(db, PAYMENT_FACT, 'count', 'received', filter),
    ),
  };
};
