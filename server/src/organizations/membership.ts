import type {Role} from '../../../domain/api/organizations';
import {getDateInZone} from '../../../domain/dates';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import type {Actor, Scope} from '../scope';

/** The membership check. It is the only source of a Scope, which every data operation requires. */
export const createScope = (
  db: Connection,
  actor: Actor,
  orgUuid: string,
): Scope => {
  const membership = db.findRow<Omit<Scope, keyof Actor | 'today'>>(
    `SELECT o.id AS orgId, o.uuid AS orgUuid, o.currency, o.timeZone
     FROM organizations o JOIN members m ON m.orgId = o.id
     WHERE o.uuid = lower(@orgUuid) AND m.userId = @userId`,
    {orgUuid, userId: actor.userId},
  );
  if (!membership) {
    throw new AppError('not_member');
  }
  return {
    ...actor,
    ...membership,
    today: getDateInZone(new Date(actor.now), membership.timeZone),
  };
};

/**
 * Throws `not_owner` unless the actor owns the organization `orgUuid`. It reads the current role,
 * because `Scope.role` can change while a write waits in the queue.
 */
export const assertOwner = (
  db: Connection,
  {userId, orgUuid}: Pick<Scope, 'userId' | 'orgUuid'>,
): void => {
  const ownership = db.findRow(
    `SELECT 1 FROM organizations o JOIN members m ON m.orgId = o.id
     WHERE o.uuid = lower(@orgUuid) AND m.userId = @userId AND m.role = 'owner'`,
    {orgUuid, userId},
  );
  if (!ownership) {
    throw new AppError('not_owner');
  }
};

/**
 * For an organization named in the path. It never throws `not_member`, which tells the client that
 * it has lost the organization in X-Organization-Id.
 */
export const createOwnerScope = (
  db: Connection,
  actor: Actor,
  orgUuid: string,
): Scope => {
  assertOwner(db, {...actor, orgUuid});
  return createScope(db, actor, orgUuid);
};

/** Adds the actor to the organization `orgId`. An existing member keeps their role. */
export const addMember = (
  db: Connection,
  {userId, now}: Actor,
  orgId: number,
  role: Role,
): void => {
  db.runStatement(
    `INSERT INTO members (orgId, userId, role, joinedAt) VALUES (@orgId, @userId, @role, @now)
     ON CONFLICT DO NOTHING`,
    {orgId, userId, role, now},
  );
};
