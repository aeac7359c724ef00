import type {PageWithTotal} from '../../../domain/api/common';
import type {
  GuideListItem,
  GuideListQuery,
} from '../../../domain/api/guideList';
import {UNRESOLVED_STATUSES} from '../../../domain/ledger/status';
import {toMoney, type Cents} from '../../../domain/money';
import {normalizeText} from '../../../domain/text';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {getRecord} from '../database/records';
import {
  GUIDE_SUMMARY_COLUMNS,
  GUIDE_SUMMARY_JOINS,
  toGuideSummary,
  type GuideSummaryRow,
} from '../guides/guideSummary';
import type {Scope} from '../scope';
import {FIGURE_QUERIES} from './figures';

const BY_SERVICE_DATE = `SELECT id AS guideId, billedTotal AS amount FROM guides
  WHERE orgId = @orgId AND serviceDate BETWEEN @from AND @to`;

const REFERENCE_FILTERS = [
  ['agreementId', 'agreements'],
  ['doctorId', 'doctors'],
  ['companyId', 'companies'],
] as const;

const buildFilter = (db: Connection, scope: Scope, query: GuideListQuery) => {
  const conditions = ['g.orgId = @orgId'];
  const params: Record<string, unknown> = {
    ...scope,
    from: query.from ?? '0000-01-01',
    to: query.to ?? '9999-12-31',
  };

  for (const [column, table] of REFERENCE_FILTERS) {
    const uuid = query[column];
    if (uuid) {
      conditions.push(`g.${column} = @${column}`);
      params[column] = getRecord(db, scope, table, uuid).id;
    }
  }
  if (query.status) {
    conditions.push('g.status IN (SELECT value FROM json_each(@statuses))');
    params.statuses = JSON.stringify(
      query.status === 'overdue' ? UNRESOLVED_STATUSES : [query.status],
    );
  }
  if (query.status === 'overdue') {
    conditions.push('g.dueDate < @today');
  }
  if (query.q) {
    const term = normalizeText(query.q);
    const doctors = db.getRows<{id: number; name: string}>(
      'SELECT id, name FROM doctors WHERE orgId = @orgId',
      scope,
    );
    conditions.push(
      '(instr(g.searchText, @term) OR g.doctorId IN (SELECT value FROM json_each(@doctorIds)))',
    );
    params.term = term;
    params.doctorIds = JSON.stringify(
      doctors
        .filter(({name}) => normalizeText(name).includes(term))
        .map(({id}) => id),
    );
  }
  return {where: conditions.join(' AND '), params};
};

/** Lists guides by service date, newest first. */
export const listGuides = (
  db: Connection,
  scope: Scope,
  query: GuideListQuery,
): PageWithTotal<GuideListItem> => {
  const {where, params} = buildFilter(db, scope, query);
  const source = `(${query.basis ? FIGURE_QUERIES[query.basis] : BY_SERVICE_DATE}) f JOIN guides g ON g.id = f.guideId`;
  const cursor = decodeCursor(query.cursor);

  const rows = db.getRows<GuideSummaryRow & {amount: Cents; sortKey: string}>(
    `SELECT ${GUIDE_SUMMARY_COLUMNS}, f.amount, g.serviceDate AS sortKey
     FROM ${source} ${GUIDE_SUMMARY_JOINS}
     WHERE ${where} ${cursor ? 'AND (g.serviceDate, g.id) < (@sortKey, @id)' : ''}
     ORDER BY g.serviceDate DESC, g.id DESC LIMIT @limit + 1`,
    {...params, sortKey: null, ...cursor, limit: query.limit},
  );
  const total = db.getRow<{count: number; amount: Cents}>(
    `SELECT count(*) AS count, coalesce(sum(f.amount), 0) AS amount FROM ${source} WHERE ${where}`,
    params,
  );
  return {
    ...createPage(rows, query.limit, row => ({
      ...toGuideSummary(scope, row),
      amount: toMoney(row.amount),
    })),
    total: {count: total.count, amount: toMoney(total.amount)},
  };
};
