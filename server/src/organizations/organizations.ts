import {v7 as createUuid} from 'uuid';
import type {Page, PageQuery} from '../../../domain/api/common';
import {
  organizationSchema,
  type Organization,
  type OrganizationInput,
} from '../../../domain/api/organizations';
import {parseInput} from '../../../domain/api/validation';
import {createFieldError} from '../../../domain/errors';
import {assertValidTaxId} from '../../../domain/taxId';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import type {Actor, Scope} from '../scope';
import {addMember, assertOwner, createScope} from './membership';

type OrganizationRow = Omit<Organization, 'id' | 'hasGuides'> & {
  id: number;
  uuid: string;
  hasGuides: number;
};

const SELECT_USER_ORGANIZATIONS = `
  SELECT o.id, o.uuid, o.name, o.taxId, o.currency, o.timeZone, o.createdAt, m.role,
    EXISTS (SELECT 1 FROM guides WHERE orgId = o.id) AS hasGuides
  FROM organizations o JOIN members m ON m.orgId = o.id AND m.userId = @userId`;

const toOrganization = ({uuid, ...row}: OrganizationRow): Organization => ({
  ...row,
  id: uuid,
  hasGuides: row.hasGuides === 1,
});

export const getOrganization = (db: Connection, scope: Scope): Organization =>
  toOrganization(
    db.getRow(`${SELECT_USER_ORGANIZATIONS} WHERE o.id = @orgId`, scope),
  );

export const listOrganizations = (
  db: Connection,
  {userId}: Actor,
  {limit, cursor}: PageQuery,
): Page<Organization> => {
  const rows = db.getRows<OrganizationRow>(
    `${SELECT_USER_ORGANIZATIONS} WHERE o.id > @afterId ORDER BY o.id LIMIT @limit + 1`,
    {
      userId,
      limit,
      afterId: decodeCursor(cursor)?.id ?? 0,
    },
  );
  return createPage(rows, limit, toOrganization);
};

export const createOrganization = (
  db: Connection,
  actor: Actor,
  input: OrganizationInput,
): Organization => {
  assertValidTaxId(input.taxId, input.currency);
  const uuid = input.id ?? createUuid();
  const created = db.findRow<{id: number}>(
    `INSERT INTO organizations (uuid, name, taxId, currency, timeZone, createdAt)
     VALUES (@uuid, @name, @taxId, @currency, @timeZone, @now)
     ON CONFLICT (uuid) DO NOTHING RETURNING id`,
    {...input, uuid, now: actor.now},
  );
  if (created) {
    addMember(db, actor, created.id, 'owner');
  }
  return getOrganization(db, createScope(db, actor, uuid));
};

export const updateOrganization = (
  db: Connection,
  scope: Scope,
  changes: object,
): Organization => {
  assertOwner(db, scope);
  const current = getOrganization(db, scope);
  const input = parseInput(organizationSchema, {...current, ...changes});
  if (current.hasGuides && input.currency !== current.currency) {
    throw createFieldError('currency', 'currency_fixed');
  }
  assertValidTaxId(input.taxId, input.currency);
  db.runStatement(
    `UPDATE organizations SET name = @name, taxId = @taxId, currency = @currency, timeZone = @timeZone
     WHERE id = @orgId`,
    {...input, orgId: scope.orgId},
  );
  return getOrganization(db, scope);
};
