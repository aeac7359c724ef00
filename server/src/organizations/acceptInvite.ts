import type {Organization} from '../../../domain/api/organizations';
import {createFieldError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {computeSha256} from '../hash';
import type {Actor} from '../scope';
import type {InviteRow} from './invites';
import {addMember, createScope} from './membership';
import {getOrganization} from './organizations';

/** Returns the invite that `code` belongs to, or throws the reason why the actor cannot use it. */
const getUsableInvite = (db: Connection, actor: Actor, code: string) => {
  const invite = db.findRow<InviteRow & {orgUuid: string}>(
    `SELECT i.*, o.uuid AS orgUuid FROM invites i JOIN organizations o ON o.id = i.orgId
     WHERE i.codeHash = @codeHash`,
    {codeHash: computeSha256(code)},
  );
  if (!invite) {
    throw createFieldError('code', 'invite_unknown');
  }
  const user = db.getRow<{email: string}>(
    'SELECT email FROM users WHERE id = @userId',
    actor,
  );
  if (invite.email !== user.email) {
    throw createFieldError('code', 'invite_wrong_address');
  }
  if (invite.status === 'accepted') {
    throw createFieldError('code', 'invite_used');
  }
  if (invite.status === 'revoked') {
    throw createFieldError('code', 'invite_revoked');
  }
  if (invite.expiresAt <= actor.now) {
    throw createFieldError('code', 'invite_expired');
  }
  return invite;
};

export const acceptInvite = (
  db: Connection,
  actor: Actor,
  code: string,
): Organization => {
  const {id, orgId, orgUuid, role} = getUsableInvite(db, actor, code);
  db.runStatement("UPDATE invites SET status = 'accepted' WHERE id = @id", {
    id,
  });
  addMember(db, actor, orgId, role);
  return getOrganization(db, createScope(db, actor, orgUuid));
};
