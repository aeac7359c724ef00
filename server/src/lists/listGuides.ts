import type {GuideListQuery, GuidePage} from '../../../domain/api/lists';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {readGuideSummary} from '../guides/guideSummary';
import type {Scope} from '../scope';
import {buildGuideSelection} from './guideSelection';
import {sumGuides} from './guideTotal';
import {toListTotal} from './totals';

/** Lists guides by the date of their basis, newest first. */
export const listGuides = (
  db: Connection,
  scope: Scope,
  query: GuideListQuery,
): GuidePage => {
  const cursor = decodeCursor(query.cursor);
  const selection = buildGuideSelection(db, scope, query);
  const {source, guideIdColumn, dateColumn, amount, params, search} = selection;

  const skipsTotal = query.total === 'optional' && search?.isNarrow === false;
  const total = skipsTotal
    ? null
    : toListTotal(sumGuides(db, query, selection));
  if (total?.count === 0) {
    return {items: [], nextCursor: null, total};
  }

  const rows = db.getRows<{
    id: number;
    sortKey: string;
    guideId: number;
    amount: Cents;
  }>(
    `SELECT f.id, ${dateColumn} AS sortKey, ${guideIdColumn} AS guideId, ${amount} AS amount
     ${source} ${cursor ? `AND (${dateColumn}, f.id) < (@sortKey, @id)` : ''}
     ORDER BY ${dateColumn} DESC, f.id DESC LIMIT @limit + 1`,
    {...params, ...cursor, limit: query.limit},
  );
  const page = createPage(rows, query.limit, row => ({
    ...readGuideSummary(db, scope, row.guideId),
    amount: toMoney(row.amount),
  }));
  return {...page, total};
};
