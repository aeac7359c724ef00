import type {Page, PageQuery} from '../../../domain/api/common';
import type {Member, Role} from '../../../domain/api/organizations';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import type {Scope} from '../scope';
import {assertOwner} from './membership';

/** `id` is the user's integer id. */
type MemberRow = Member & {id: number};

const SELECT_MEMBERS = `
  SELECT u.id, o.uuid AS orgId, u.subject AS userId, u.name, u.email, m.role, m.joinedAt
  FROM members m JOIN users u ON u.id = m.userId JOIN organizations o ON o.id = m.orgId
  WHERE m.orgId = @orgId`;

const toMember = ({id: _id, ...member}: MemberRow): Member => member;

export const listMembers = (
  db: Connection,
  {orgId}: Scope,
  {limit, cursor}: PageQuery,
): Page<Member> => {
  const rows = db.getRows<MemberRow>(
    `${SELECT_MEMBERS} AND m.userId > @afterId ORDER BY m.userId LIMIT @limit + 1`,
    {orgId, limit, afterId: decodeCursor(cursor)?.id ?? 0},
  );
  return createPage(rows, limit, toMember);
};

export const listStaff = (db: Connection, orgId: number): Member[] =>
  db
    .getRows<MemberRow>(
      `${SELECT_MEMBERS} AND m.role = 'staff' ORDER BY u.name`,
      {orgId},
    )
    .map(toMember);

const getMember = (db: Connection, {orgId}: Scope, subject: string) => {
  const member = db.findRow<MemberRow>(
    `${SELECT_MEMBERS} AND u.subject = @subject`,
    {orgId, subject},
  );
  if (!member) {
    throw new AppError('not_found');
  }
  return member;
};

/** Called after a change, so that the error rolls the transaction back. */
const assertOwnerRemains = (db: Connection, scope: Scope) => {
  const owner = db.findRow(
    "SELECT 1 FROM members WHERE orgId = @orgId AND role = 'owner'",
    scope,
  );
  if (!owner) {
    throw new AppError('last_owner');
  }
};

export const changeRole = (
  db: Connection,
  scope: Scope,
  subject: string,
  {role}: {role: Role},
): Member => {
  assertOwner(db, scope);
  const member = getMember(db, scope, subject);
  db.runStatement(
    'UPDATE members SET role = @role WHERE orgId = @orgId AND userId = @userId',
    {role, orgId: scope.orgId, userId: member.id},
  );
  assertOwnerRemains(db, scope);
  return toMember({...member, role});
};

const deleteMembership = (db: Connection, scope: Scope, userId: number) => {
  db.runStatement(
    'DELETE FROM members WHERE orgId = @orgId AND userId = @userId',
    {orgId: scope.orgId, userId},
  );
  assertOwnerRemains(db, scope);
};

export const removeMember = (
  db: Connection,
  scope: Scope,
  subject: string,
): void => {
  assertOwner(db, scope);
  deleteMembership(db, scope, getMember(db, scope, subject).id);
};

export const leaveOrganization = (db: Connection, scope: Scope): void =>
  deleteMembership(db, scope, scope.userId);
