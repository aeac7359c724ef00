import type {RequestHandler} from 'express';
import {authenticateSession, clearRetryHash} from '../auth/sessions';
import type {AppDependencies} from '../dependencies';
import {createScope} from '../organizations/membership';
import type {Actor, Scope} from '../scope';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by requireSession. */
    actor: Actor;
    /** Set by requireSession. */
    sessionId: number;
    /** Set by requireMembership. */
    scope: Scope;
  }
}

export const requireSession =
  ({database, getCurrentTime, logger}: AppDependencies): RequestHandler =>
  (request, _response, next) => {
    const sessionToken =
      /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    const now = getCurrentTime().toISOString();
    const session = database.runRead(db =>
      authenticateSession(db, sessionToken, now),
    );
    if (session.retryHash !== null) {
      // Not awaited, so that a read never waits for a long write. A later refresh queues behind it.
      database
        .runWrite(db => clearRetryHash(db, session.id))
        .catch(error => logger.error(error, 'Clearing retryHash failed'));
    }
    request.sessionId = session.id;
    request.actor = {userId: session.userId, now};
    next();
  };

export const requireMembership =
  ({database}: AppDependencies): RequestHandler =>
  (request, _response, next) => {
    const orgUuid = request.get('X-Organization-Id') ?? '';
    request.scope = database.runRead(db =>
      createScope(db, request.actor, orgUuid),
    );
    next();
  };
