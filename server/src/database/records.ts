import {AppError, createFieldError} from '../../../domain/errors';
import type {Scope} from '../scope';
import type {Connection} from './connection';

/** The tables whose rows the API addresses by UUID. */
export type RecordTable =
  | 'companies'
  | 'doctors'
  | 'agreements'
  | 'attachments'
  | 'guides'
  | 'notes'
  | 'payments'
  | 'rejections'
  | 'disputes'
  | 'importBatches'
  | 'invites';

/** The tenant filter: every UUID from a request is resolved here, within `scope`'s organization. */
export const findRecord = <Row = {id: number}>(
  db: Connection,
  scope: Scope,
  table: RecordTable,
  uuid: string | undefined,
): Row | undefined =>
  uuid === undefined
    ? undefined
    : db.findRow<Row>(
        `SELECT * FROM ${table} WHERE orgId = @orgId AND uuid = @uuid`,
        {orgId: scope.orgId, uuid: uuid.toLowerCase()},
      );

/** Like findRecord, but throws `not_found`. */
export const getRecord = <Row = {id: number}>(
  db: Connection,
  scope: Scope,
  table: RecordTable,
  uuid: string,
): Row => {
  const row = findRecord<Row>(db, scope, table, uuid);
  if (!row) {
    throw new AppError('not_found');
  }
  return row;
};

/** Resolves the UUID in the body field `field` to an integer id, or throws a field error. */
export const resolveReference = (
  db: Connection,
  scope: Scope,
  table: RecordTable,
  field: string,
  uuid: string | null | undefined,
): number | null => {
  if (!uuid) {
    return null;
  }
  const row = findRecord(db, scope, table, uuid);
  if (!row) {
    throw createFieldError(field, 'unknown_reference');
  }
  return row.id;
};
