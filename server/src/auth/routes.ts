import express, {Router} from 'express';
import {googleSignInSchema, refreshSchema} from '../../../domain/api/auth';
import {parseInput} from '../../../domain/api/validation';
import type {AppDependencies} from '../dependencies';
import {limitByAddress} from '../http/rateLimits';
import {deleteSession, refreshSession, signInUser} from './sessions';

export const createSignInRouter = ({
  database,
  verifyIdToken,
  getCurrentTime,
  rateLimits,
}: AppDependencies): Router => {
  const router = Router();
  router.use(
    ['/auth/google', '/auth/refresh'],
    limitByAddress(rateLimits.signIn),
    express.json(),
  );

  router.post('/auth/google', async ({body}, response) => {
    const user = await verifyIdToken(
      parseInput(googleSignInSchema, body).idToken,
    );
    response.json(
      await database.runWrite(db =>
        signInUser(db, user, getCurrentTime().toISOString()),
      ),
    );
  });

  router.post('/auth/refresh', async ({body}, response) => {
    const input = parseInput(refreshSchema, body);
    response.json(
      await database.runWrite(db =>
        refreshSession(db, input, getCurrentTime().toISOString()),
      ),
    );
  });

  return router;
};

export const createSessionRouter = ({database}: AppDependencies): Router =>
  Router().post('/auth/sign-out', async ({sessionId}, response) => {
    await database.runWrite(db => deleteSession(db, sessionId));
    response.status(204).end();
  });
