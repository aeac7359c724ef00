import type {PageWithTotal} from '../../../domain/api/common';
import type {
  RejectionListItem,
  RejectionListQuery,
} from '../../../domain/api/lists';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor, type Cursor} from '../database/pagination';
import {buildReasonTextColumn} from '../reports/reasons';
import {buildDimensionCondition, resolveFilter} from '../rollups/dimensions';
import {REASON_FACT} from '../rollups/facts';
import {withKey} from '../rollups/sumFact';
import type {Scope} from '../scope';
import {
  ENTRY_COLUMNS,
  ENTRY_JOINS,
  toEntryItem,
  type EntryRow,
} from './entryColumns';
import {sumFactTotal, toListTotal, type Total} from './totals';

/** Lists rejections by dispute deadline: upcoming ones from the nearest, then past ones from the latest. */
export const listRejections = (
  db: Connection,
  scope: Scope,
  query: RejectionListQuery,
): PageWithTotal<RejectionListItem> => {
  const {state, reasonKey, limit} = query;
  const filter = resolveFilter(db, scope, query);
  const params = {...filter, state, reasonKey, limit};
  const table = `rejections f INDEXED BY ${state ? 'rejectionsByState' : 'rejectionsByDeadline'}`;
  const condition = `${buildDimensionCondition(filter)}
    AND ${state ? 'f.state = @state' : REASON_FACT.condition}
    AND ${REASON_FACT.dateColumn} BETWEEN @from AND @to
    ${reasonKey ? `AND ${REASON_FACT.key} = @reasonKey` : ''}`;

  const selectRows = (start: Cursor, direction: 'ASC' | 'DESC') =>
    db.getRows<EntryRow<RejectionListItem>>(
      `SELECT ${ENTRY_COLUMNS}, f.reasonCode, ${buildReasonTextColumn('f')}, f.rejectedOn, f.state,
         f.disputeDeadline, f.disputeDeadline AS sortKey
       FROM ${table} ${ENTRY_JOINS}
       WHERE ${condition} AND (f.disputeDeadline, f.id) ${direction === 'ASC' ? '>' : '<'} (@sortKey, @id)
       ORDER BY f.disputeDeadline ${direction}, f.id ${direction} LIMIT @limit + 1`,
      {...params, ...start},
    );

  const startOfToday = {sortKey: scope.today, id: 0};
  const cursor = decodeCursor(query.cursor) ?? startOfToday;
  const rows =
    cursor.sortKey >= scope.today
      ? [...selectRows(cursor, 'ASC'), ...selectRows(startOfToday, 'DESC')]
      : selectRows(cursor, 'DESC');

  const total = state
    ? db.getRow<Total>(
        `SELECT count(*) AS count, coalesce(sum(f.amount), 0) AS amount FROM ${table} WHERE ${condition}`,
        params,
      )
    : sumFactTotal(
        db,
        REASON_FACT,
        'count',
        'rejected',
        withKey(filter, reasonKey),
      );
  return {...createPage(rows, limit, toEntryItem), total: toListTotal(total)};
};
