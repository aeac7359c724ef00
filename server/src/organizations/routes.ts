import {Router} from 'express';
import {pageQuerySchema} from '../../../domain/api/common';
import {organizationSchema} from '../../../domain/api/organizations';
import {parseInput} from '../../../domain/api/validation';
import type {AppDependencies} from '../dependencies';
import {
  createOrganization,
  getOrganization,
  listOrganizations,
} from './organizations';

/** The routes that a user can call before choosing an organization. */
export const createAccountRouter = ({database}: AppDependencies): Router => {
  const router = Router();

  router.get('/organizations', ({actor, query}, response) => {
    const page = parseInput(pageQuerySchema, query);
    response.json(database.runRead(db => listOrganizations(db, actor, page)));
  });

  router.post('/organizations', async ({actor, body}, response) => {
    const input = parseInput(organizationSchema, body);
    response
      .status(201)
      .json(
        await database.runWrite(db => createOrganization(db, actor, input)),
      );
  });

  return router;
};

/** The routes about the organization in X-Organization-Id. */
export const createOrganizationRouter = ({database}: AppDependencies): Router =>
  Router().get('/organization', ({scope}, response) => {
    response.json(database.runRead(db => getOrganization(db, scope)));
  });
