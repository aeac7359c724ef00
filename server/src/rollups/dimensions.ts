import type {ListFilter} from '../../../domain/api/lists';
import type {Period} from '../../../domain/dates';
import {ALL_TIME} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {getRecord, type RecordTable} from '../database/records';
import type {Scope} from '../scope';
import type {Fact} from './facts';

/** Integer ids to filter by. Null leaves a dimension unfiltered. */
export interface Dimensions {
  orgId: number;
  agreementId: number | null;
  doctorId: number | null;
  companyId: number | null;
}

export type Filter = Dimensions & Period;

export const resolveFilter = (
  db: Connection,
  scope: Scope,
  query: ListFilter,
): Filter => {
  const resolveId = (table: RecordTable, uuid: string | undefined) =>
    uuid ? getRecord(db, scope, table, uuid).id : null;
  return {
    orgId: scope.orgId,
    agreementId: resolveId('agreements', query.agreementId),
    doctorId: resolveId('doctors', query.doctorId),
    companyId: resolveId('companies', query.companyId),
    from: query.from ?? ALL_TIME.from,
    to: query.to ?? ALL_TIME.to,
  };
};

/** The SQL condition that restricts the table aliased `f` to `dimensions`, bound by their own names. */
export const buildDimensionCondition = (dimensions: Dimensions): string =>
  (['orgId', 'agreementId', 'doctorId', 'companyId'] as const)
    .filter(column => dimensions[column] !== null)
    .map(column => `f.${column} = @${column}`)
    .join(' AND ');

/** Open counts the guides submitted at any time up to the period's last day. */
export const toOpenFilter = (filter: Filter): Filter => ({
  ...filter,
  from: ALL_TIME.from,
});

export const chooseIndex = (
  {dateIndex, doctorIndex}: Pick<Fact, 'dateIndex' | 'doctorIndex'>,
  {doctorId}: Dimensions,
): string => (doctorId !== null && doctorIndex ? doctorIndex : dateIndex);
