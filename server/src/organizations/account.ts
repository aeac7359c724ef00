import type {SolelyOwnedOrganization} from '../../../domain/api/organizations';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import type {Actor} from '../scope';
import {listStaff} from './members';

export const listSolelyOwnedOrganizations = (
  db: Connection,
  actor: Actor,
): SolelyOwnedOrganization[] =>
  db
    .getRows<{id: number; uuid: string; name: string}>(
      `SELECT o.id, o.uuid, o.name FROM organizations o JOIN members m ON m.orgId = o.id
       WHERE m.userId = @userId AND m.role = 'owner' AND NOT EXISTS (
         SELECT 1 FROM members WHERE orgId = o.id AND role = 'owner' AND userId <> @userId)
       ORDER BY o.id`,
      actor,
    )
    .map(({id, uuid, name}) => ({
      id: uuid,
      name,
      otherMembers: listStaff(db, id),
    }));

/** The user's row keeps only the name, which the records that they wrote still show as their author. */
export const deleteAccount = (db: Connection, actor: Actor): void => {
  const [organization] = listSolelyOwnedOrganizations(db, actor);
  if (organization) {
    throw new AppError('sole_owner', {name: organization.name});
  }
  db.runStatement('DELETE FROM members WHERE userId = @userId', actor);
  db.runStatement('DELETE FROM sessions WHERE userId = @userId', actor);
  db.runStatement(
    'DELETE FROM invites WHERE email = (SELECT email FROM users WHERE id = @userId)',
    actor,
  );
  db.runStatement(
    "UPDATE users SET subject = NULL, email = '' WHERE id = @userId",
    actor,
  );
};
