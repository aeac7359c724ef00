import {Router} from 'express';
import {z} from 'zod';
import {pageQuerySchema} from '../../../domain/api/common';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {createEntry, deleteEntry, listEntries, updateEntry} from './entries';

/** The operations validate the fields, because a PATCH is merged with the stored entry first. */
const bodySchema = z.looseObject({});

export const createRegistryRouter = ({database}: AppDependencies): Router => {
  const router = Router();
  const {handleQuery, handleCreate, handleUpdate} = createHandlers(database);

  for (const kind of ['companies', 'doctors', 'agreements'] as const) {
    router.get(
      `/${kind}`,
      handleQuery(pageQuerySchema, (db, scope, page) =>
        listEntries(db, scope, kind, page),
      ),
    );
    router.post(
      `/${kind}`,
      handleCreate(bodySchema, (db, scope, body) =>
        createEntry(db, scope, kind, body),
      ),
    );
    router.patch(
      `/${kind}/:id`,
      handleUpdate(bodySchema, (db, scope, uuid, body) =>
        updateEntry(db, scope, kind, uuid, body),
      ),
    );
    router.delete(`/${kind}/:id`, async ({scope, params}, response) => {
      await database.runWrite(db => deleteEntry(db, scope, kind, params.id));
      response.status(204).end();
    });
  }
  return router;
};
