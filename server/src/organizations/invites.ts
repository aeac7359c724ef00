import {randomInt} from 'node:crypto';
import dayjs from 'dayjs';
import {v7 as createUuid} from 'uuid';
import type {Page} from '../../../domain/api/common';
import {
  INVITE_LIFETIME_DAYS,
  type Invite,
  type InviteInput,
  type InviteListQuery,
} from '../../../domain/api/organizations';
import {AppError, createFieldError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {findRecord, getRecord} from '../database/records';
import type {AppDependencies} from '../dependencies';
import {computeSha256} from '../hash';
import {createInviteMail} from '../mail/inviteMail';
import type {Scope} from '../scope';
import {assertOwner} from './membership';

/** Omits 0, O, 1 and I, which are easily confused. 32 characters give each position 5 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

export interface InviteRow extends Omit<Invite, 'id' | 'orgId'> {
  id: number;
  uuid: string;
  orgId: number;
}

const generateCode = (): string =>
  Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

const toInvite = (
  scope: Scope,
  {uuid, email, role, status, expiresAt}: InviteRow,
): Invite => ({id: uuid, orgId: scope.orgUuid, email, role, status, expiresAt});

export const listInvites = (
  db: Connection,
  scope: Scope,
  {status, limit, cursor}: InviteListQuery,
): Page<Invite> => {
  assertOwner(db, scope);
  const rows = db.getRows<InviteRow>(
    `SELECT * FROM invites
     WHERE orgId = @orgId AND (@status IS NULL OR status = @status) AND id > @afterId
     ORDER BY id LIMIT @limit + 1`,
    {
      orgId: scope.orgId,
      status: status ?? null,
      limit,
      afterId: decodeCursor(cursor)?.id ?? 0,
    },
  );
  return createPage(rows, limit, row => toInvite(scope, row));
};

const assertNotMember = (db: Connection, {orgId}: Scope, email: string) => {
  const member = db.findRow(
    'SELECT 1 FROM members m JOIN users u ON u.id = m.userId WHERE m.orgId = @orgId AND u.email = @email',
    {orgId, email},
  );
  if (member) {
    throw createFieldError('email', 'already_member');
  }
};

const getSenderNames = (db: Connection, scope: Scope) =>
  db.getRow<{inviterName: string; organizationName: string}>(
    `SELECT u.name AS inviterName, o.name AS organizationName
     FROM users u, organizations o WHERE u.id = @userId AND o.id = @orgId`,
    scope,
  );

/** Replaces the address's pending invite, if any. */
const insertInvite = (
  db: Connection,
  scope: Scope,
  {id: uuid = createUuid(), email, role}: InviteInput,
  code: string,
): Invite => {
  assertOwner(db, scope);
  const {orgId, now} = scope;
  db.runStatement(
    "UPDATE invites SET status = 'revoked' WHERE orgId = @orgId AND email = @email AND status = 'pending'",
    {orgId, email},
  );
  // A conflict means that the request was repeated while its first mail was being sent.
  const row = db.getRow<InviteRow>(
    `INSERT OR REPLACE INTO invites (uuid, orgId, email, role, codeHash, expiresAt)
     VALUES (@uuid, @orgId, @email, @role, @codeHash, @expiresAt) RETURNING *`,
    {
      uuid,
      orgId,
      email,
      role,
      codeHash: computeSha256(code),
      expiresAt: dayjs(now).add(INVITE_LIFETIME_DAYS, 'day').toISOString(),
    },
  );
  return toInvite(scope, row);
};

/** Stores the invite only after the SMTP server accepts its mail, so a failure changes nothing. */
export const sendInvite = async (
  {database, mailer, logger}: AppDependencies,
  scope: Scope,
  input: InviteInput,
): Promise<Invite> => {
  const existing = database.runRead(db => {
    assertOwner(db, scope);
    return findRecord<InviteRow>(db, scope, 'invites', input.id);
  });
  if (existing) {
    return toInvite(scope, existing);
  }

  const {email, language} = input;
  const code = generateCode();
  const mail = database.runRead(db => {
    assertNotMember(db, scope, email);
    return createInviteMail(language, {
      email,
      code,
      ...getSenderNames(db, scope),
    });
  });
  await mailer.sendMail(mail).catch((error: NodeJS.ErrnoException) => {
    // The error's message can quote the recipient's address.
    logger.error({code: error.code}, 'SMTP delivery of an invite failed');
    throw new AppError('mail_failed');
  });
  return database.runWrite(db => insertInvite(db, scope, input, code));
};

export const revokeInvite = (
  db: Connection,
  scope: Scope,
  uuid: string,
): void => {
  assertOwner(db, scope);
  const {id, status} = getRecord<InviteRow>(db, scope, 'invites', uuid);
  if (status === 'accepted') {
    throw new AppError('already_member');
  }
  db.runStatement("UPDATE invites SET status = 'revoked' WHERE id = @id", {id});
};
