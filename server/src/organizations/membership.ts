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
    `SELECT o.id AS orgId, o.uuid AS orgUuid, o.currency, o.timeZone, m.role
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

/** Adds the actor to the organization `orgId`. */
export const addMember = (
  db: Connection,
  {userId, now}: Actor,
  orgId: number,
  role: Role,
): void => {
  db.runStatement(
    'INSERT INTO members (orgId, userId, role, joinedAt) VALUES (@orgId, @userId, @role, @now)',
    {orgId, userId, role, now},
  );
};
