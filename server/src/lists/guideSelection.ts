import type {GuideFilter} from '../../../domain/api/lists';
import {createFieldError} from '../../../domain/errors';
import {UNRESOLVED_STATUSES} from '../../../domain/ledger/status';
import {ALL_TIME} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {
  buildDimensionCondition,
  chooseIndex,
  resolveFilter,
  toOpenFilter,
  type Filter,
} from '../rollups/dimensions';
import type {Scope} from '../scope';
import {GUIDE_BASES, SERVICE_DATE_BASIS} from './guideBases';
import {buildGuideSearch, type GuideSearch} from './guideSearch';

/** The SQL that selects a list's guides, shared by its page and its total. */
export interface GuideSelection {
  filter: Filter;
  search: GuideSearch | null;
  /** `FROM … WHERE …`, with one row `f` for each guide. */
  source: string;
  guideIdColumn: string;
  dateColumn: string;
  amount: string;
  params: object;
}

/** Chooses the service-date index that leaves the fewest entries to scan, and that index's own condition. */
const chooseServiceDateIndex = (
  filter: Filter,
  status: GuideFilter['status'],
) => {
  if (status && status !== 'paid' && status !== 'closed') {
    return {
      dateIndex: 'activeGuidesByServiceDate',
      doctorIndex: undefined,
      condition: "f.status <> 'paid' AND f.status <> 'closed'",
    };
  }

  if (filter.agreementId !== null) {
    return {dateIndex: 'guidesByAgreement'};
  }
  return filter.companyId === null ? {} : {dateIndex: 'guidesByCompany'};
};

const buildStatusCondition = (
  status: GuideFilter['status'],
  guideAlias: string,
) => {
  if (status !== 'overdue') {
    return `${guideAlias}.status = @status`;
  }
  const statuses = UNRESOLVED_STATUSES.map(name => `'${name}'`).join();
  return `${guideAlias}.dueDate < @today AND ${guideAlias}.status IN (${statuses})`;
};

export const buildGuideSelection = (
  db: Connection,
  scope: Scope,
  query: GuideFilter,
): GuideSelection => {
  const {
    status,
    procedureCode,
    dueFrom = ALL_TIME.from,
    dueTo = ALL_TIME.to,
  } = query;
  const periodFilter = resolveFilter(db, scope, query);
  const filter =
    query.basis === 'open' ? toOpenFilter(periodFilter) : periodFilter;
  const basis = query.basis
    ? GUIDE_BASES[query.basis]
    : {...SERVICE_DATE_BASIS, ...chooseServiceDateIndex(filter, status)};
  const amount = procedureCode ? basis.procedureAmount : basis.amount;
  if (!amount) {
    throw createFieldError('procedureCode', 'invalid');
  }

  const isGuideTable = basis.table === 'guides';
  const guideAlias = isGuideTable ? 'f' : 'guide';
  const guideIdColumn = isGuideTable ? 'f.id' : 'f.guideId';
  const search = buildGuideSearch(db, scope.orgId, query.q ?? '', guideAlias);
  const conditions = [
    buildDimensionCondition(filter),
    basis.condition,
    `${basis.dateColumn} BETWEEN @from AND @to`,
    status && buildStatusCondition(status, guideAlias),
    (query.dueFrom ?? query.dueTo) &&
      `${guideAlias}.dueDate BETWEEN @dueFrom AND @dueTo`,
    search?.isNarrow &&
      `${guideIdColumn} IN (SELECT value FROM json_each(@candidateIds))`,
    search?.condition,
    procedureCode && `${amount} IS NOT NULL`,
  ];

  const guideIdIndexHint = isGuideTable
    ? 'NOT INDEXED'
    : 'INDEXED BY paymentsByGuide';
  const indexHint = search?.isNarrow
    ? guideIdIndexHint
    : `INDEXED BY ${chooseIndex(basis, filter)}`;
  // SQLite drops a LEFT JOIN that no condition uses.
  const guideJoin = isGuideTable
    ? ''
    : 'LEFT JOIN guides guide ON guide.id = f.guideId';
  return {
    filter,
    search,
    source: `FROM ${basis.table} f ${indexHint} ${guideJoin} WHERE ${conditions.filter(Boolean).join(' AND ')}`,
    guideIdColumn,
    dateColumn: basis.dateColumn,
    amount,
    params: {
      ...filter,
      ...search?.params,
      status,
      procedureCode,
      dueFrom,
      dueTo,
      today: scope.today,
    },
  };
};
