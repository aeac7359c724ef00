import {randomBytes} from 'node:crypto';
import dayjs from 'dayjs';
import type {RefreshInput, Session, User} from '../../../domain/api/auth';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {computeSha256} from '../hash';

const SESSION_TOKEN_LIFETIME_HOURS = 1;
const REFRESH_TOKEN_LIFETIME_DAYS = 60;

const generateToken = () => randomBytes(32).toString('base64url');

const createSession = (
  db: Connection,
  userId: number,
  now: string,
  retryHash: string | null = null,
): Session => {
  const sessionToken = generateToken();
  const refreshToken = generateToken();
  db.insertRow(
    `INSERT INTO sessions (userId, sessionHash, sessionExpiresAt, refreshHash, refreshExpiresAt, retryHash)
     VALUES (@userId, @sessionHash, @sessionExpiresAt, @refreshHash, @refreshExpiresAt, @retryHash)`,
    {
      userId,
      retryHash,
      sessionHash: computeSha256(sessionToken),
      sessionExpiresAt: dayjs(now)
        .add(SESSION_TOKEN_LIFETIME_HOURS, 'hour')
        .toISOString(),
      refreshHash: computeSha256(refreshToken),
      refreshExpiresAt: dayjs(now)
        .add(REFRESH_TOKEN_LIFETIME_DAYS, 'day')
        .toISOString(),
    },
  );
  const user = db.getRow<User>(
    'SELECT subject AS id, email, name FROM users WHERE id = @userId',
    {userId},
  );
  return {sessionToken, refreshToken, user};
};

/** Returns the user's integer id. */
export const upsertUser = (db: Connection, user: User): number =>
  db.getRow<{id: number}>(
    `INSERT INTO users (subject, email, name) VALUES (@id, @email, @name)
     ON CONFLICT (subject) DO UPDATE SET email = @email, name = @name
     RETURNING id`,
    user,
  ).id;

export const signInUser = (
  db: Connection,
  user: User,
  now: string,
): Session => {
  db.runStatement('DELETE FROM sessions WHERE refreshExpiresAt <= @now', {now});
  return createSession(db, upsertUser(db, user), now);
};

/**
 * Replaces the session that `refreshToken` belongs to, which invalidates both of its tokens. A repeat
 * with the same `requestId` replaces the session that the first attempt created, if that is unused.
 */
export const refreshSession = (
  db: Connection,
  {refreshToken, requestId}: RefreshInput,
  now: string,
): Session => {
  const retryHash = requestId
    ? computeSha256(`${refreshToken}:${requestId}`)
    : null;
  const session = db.findRow<{userId: number}>(
    `DELETE FROM sessions WHERE (refreshHash = @hash OR retryHash = @retryHash) AND refreshExpiresAt > @now
     RETURNING userId`,
    {hash: computeSha256(refreshToken), retryHash, now},
  );
  if (!session) {
    throw new AppError('unauthenticated');
  }
  return createSession(db, session.userId, now, retryHash);
};

export const clearRetryHash = (db: Connection, sessionId: number): void => {
  db.runStatement(
    'UPDATE sessions SET retryHash = NULL WHERE id = @sessionId',
    {sessionId},
  );
};

export const authenticateSession = (
  db: Connection,
  sessionToken: string,
  now: string,
) => {
  const session = db.findRow<{
    id: number;
    userId: number;
    retryHash: string | null;
  }>(
    'SELECT id, userId, retryHash FROM sessions WHERE sessionHash = @hash AND sessionExpiresAt > @now',
    {hash: computeSha256(sessionToken), now},
  );
  if (!session) {
    throw new AppError('unauthenticated');
  }
  return session;
};

export const deleteSession = (db: Connection, sessionId: number): void => {
  db.runStatement('DELETE FROM sessions WHERE id = @sessionId', {sessionId});
};
