import {Router} from 'express';
import {pageQuerySchema} from '../../../domain/api/common';
import {
  inviteCodeSchema,
  inviteListQuerySchema,
  inviteSchema,
  newOwnerSchema,
  organizationSchema,
  roleChangeSchema,
} from '../../../domain/api/organizations';
import {parseInput} from '../../../domain/api/validation';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {limitByUser} from '../http/rateLimits';
import {acceptInvite} from './acceptInvite';
import {deleteAccount, listSolelyOwnedOrganizations} from './account';
import {deletePendingMedia} from './deletePendingMedia';
import {listInvites, revokeInvite, sendInvite} from './invites';
import {
  changeRole,
  leaveOrganization,
  listMembers,
  removeMember,
} from './members';
import {createOwnerScope} from './membership';
import {
  createOrganization,
  getOrganization,
  listOrganizations,
  updateOrganization,
} from './organizations';

/** The routes that a user can call before choosing an organization. */
export const createAccountRouter = (dependencies: AppDependencies): Router => {
  const {database, rateLimits} = dependencies;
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

  router.delete(
    '/organizations/:id',
    async ({actor, params, query}, response) => {
      const scope = database.runRead(db =>
        createOwnerScope(db, actor, params.id),
      );
      await database.runJob('deleteOrganization', scope, query.confirmName);
      await deletePendingMedia(dependencies);
      await database.purgeDeletedData();
      response.status(204).end();
    },
  );

  router.post(
    '/organizations/:id/owners',
    async ({actor, params, body}, response) => {
      const {userId} = parseInput(newOwnerSchema, body);
      response.json(
        await database.runWrite(db =>
          changeRole(db, createOwnerScope(db, actor, params.id), userId, {
            role: 'owner',
          }),
        ),
      );
    },
  );

  router.post(
    '/invites/accept',
    limitByUser(rateLimits.invites),
    async ({actor, body}, response) => {
      const {code} = parseInput(inviteCodeSchema, body);
      response.json(
        await database.runWrite(db => acceptInvite(db, actor, code)),
      );
    },
  );

  router.get('/me/solely-owned-organizations', ({actor}, response) => {
    const items = database.runRead(db =>
      listSolelyOwnedOrganizations(db, actor),
    );
    response.json({items, nextCursor: null});
  });

  router.delete('/me', async ({actor}, response) => {
    await database.runWrite(db => deleteAccount(db, actor));
    response.status(204).end();
  });

  return router;
};

/** The routes about the organization in X-Organization-Id. */
export const createOrganizationRouter = (
  dependencies: AppDependencies,
): Router => {
  const {database, rateLimits} = dependencies;
  const {handleQuery, handleUpdate} = createHandlers(database);
  const router = Router();

  router.get('/organization', ({scope}, response) => {
    response.json(database.runRead(db => getOrganization(db, scope)));
  });
  router.patch('/organization', async ({scope, body}, response) => {
    response.json(
      await database.runWrite(db => updateOrganization(db, scope, body)),
    );
  });
  router.post('/organization/leave', async ({scope}, response) => {
    await database.runWrite(db => leaveOrganization(db, scope));
    response.status(204).end();
  });

  router.get('/members', handleQuery(pageQuerySchema, listMembers));
  router.patch('/members/:id', handleUpdate(roleChangeSchema, changeRole));
  router.delete('/members/:id', async ({scope, params}, response) => {
    await database.runWrite(db => removeMember(db, scope, params.id));
    response.status(204).end();
  });

  router.get('/invites', handleQuery(inviteListQuerySchema, listInvites));
  router.post(
    '/invites',
    limitByUser(rateLimits.invites),
    async ({scope, body}, response) => {
      const input = parseInput(inviteSchema, body);
      response.status(201).json(await sendInvite(dependencies, scope, input));
    },
  );
  router.delete('/invites/:id', async ({scope, params}, response) => {
    await database.runWrite(db => revokeInvite(db, scope, params.id));
    response.status(204).end();
  });

  return router;
};
