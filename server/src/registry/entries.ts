import {v7 as createUuid} from 'uuid';
import type {Page, PageQuery} from '../../../domain/api/common';
import type {RegistryEntries, RegistryKind} from '../../../domain/api/registry';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {findRecord, getRecord} from '../database/records';
import type {Scope} from '../scope';
import {REGISTRY_DEFINITIONS} from './definitions';

interface EntryRow {
  id: number;
  uuid: string;
  active: number;
  inUse: number;
  fields: string;
}

const buildSelect = (kind: RegistryKind): string => {
  const {fieldsSql, inUseSql} = REGISTRY_DEFINITIONS[kind];
  return `SELECT e.id, e.uuid, e.active, ${inUseSql} AS inUse, json_object(${fieldsSql}) AS fields
          FROM ${kind} e WHERE e.orgId = @orgId`;
};

const toEntry = <Kind extends RegistryKind>(
  scope: Scope,
  row: EntryRow,
): RegistryEntries[Kind] => ({
  id: row.uuid,
  orgId: scope.orgUuid,
  ...JSON.parse(row.fields),
  active: row.active === 1,
  inUse: row.inUse === 1,
});

const readEntry = <Kind extends RegistryKind>(
  db: Connection,
  scope: Scope,
  kind: Kind,
  id: number,
) =>
  toEntry<Kind>(
    scope,
    db.getRow(`${buildSelect(kind)} AND e.id = @id`, {orgId: scope.orgId, id}),
  );

export const listEntries = <Kind extends RegistryKind>(
  db: Connection,
  scope: Scope,
  kind: Kind,
  {limit, cursor}: PageQuery,
): Page<RegistryEntries[Kind]> => {
  const rows = db.getRows<EntryRow>(
    `${buildSelect(kind)} AND e.id > @afterId ORDER BY e.id LIMIT @limit + 1`,
    {
      orgId: scope.orgId,
      limit,
      afterId: decodeCursor(cursor)?.id ?? 0,
    },
  );
  return createPage(rows, limit, row => toEntry<Kind>(scope, row));
};

export const createEntry = <Kind extends RegistryKind>(
  db: Connection,
  scope: Scope,
  kind: Kind,
  body: unknown,
): RegistryEntries[Kind] => {
  const {id: uuid = createUuid(), ...fields} = REGISTRY_DEFINITIONS[
    kind
  ].parseBody(db, scope, body);
  const existing = findRecord(db, scope, kind, uuid);
  if (existing) {
    return readEntry(db, scope, kind, existing.id);
  }
  const values = {
    ...fields,
    active: Number(fields.active),
    uuid,
    orgId: scope.orgId,
  };
  const columns = Object.keys(values);
  const placeholders = columns.map(column => `@${column}`);
  const id = db.insertRow(
    `INSERT INTO ${kind} (${columns.join()}) VALUES (${placeholders.join()})`,
    values,
  );
  return readEntry(db, scope, kind, id);
};

export const updateEntry = <Kind extends RegistryKind>(
  db: Connection,
  scope: Scope,
  kind: Kind,
  uuid: string,
  changes: object,
): RegistryEntries[Kind] => {
  const {id} = getRecord(db, scope, kind, uuid);
  const fields = REGISTRY_DEFINITIONS[kind].parseBody(db, scope, {
    ...readEntry(db, scope, kind, id),
    ...changes,
  });
  const assignments = Object.keys(fields)
    .filter(column => column !== 'id')
    .map(column => `${column} = @${column}`);
  db.runStatement(`UPDATE ${kind} SET ${assignments.join()} WHERE id = @id`, {
    ...fields,
    active: Number(fields.active),
    id,
  });
  return readEntry(db, scope, kind, id);
};

export const deleteEntry = (
  db: Connection,
  scope: Scope,
  kind: RegistryKind,
  uuid: string,
): void => {
  const {id} = getRecord(db, scope, kind, uuid);
  if (readEntry(db, scope, kind, id).inUse) {
    throw new AppError('in_use');
  }
  db.runStatement(`DELETE FROM ${kind} WHERE id = @id`, {id});
};
