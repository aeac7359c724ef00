import {Router} from 'express';
import {
  createGuideSchema,
  submitGuideSchema,
  updateGuideSchema,
} from '../../../domain/api/guides';
import {versionSchema} from '../../../domain/api/ledger';
import {parseInput} from '../../../domain/api/validation';
import {getRecord} from '../database/records';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {createGuide, deleteGuide, updateGuide} from './editGuide';
import {readGuide} from './readGuide';
import {submitGuide, unsubmitGuide} from './submitGuide';

export const createGuideRouter = ({database}: AppDependencies): Router => {
  const {handleCreate, handleUpdate} = createHandlers(database);
  return Router()
    .post('/guides', handleCreate(createGuideSchema, createGuide))
    .put('/guides/:id', handleUpdate(updateGuideSchema, updateGuide))
    .post('/guides/:id/submit', handleUpdate(submitGuideSchema, submitGuide))
    .post('/guides/:id/unsubmit', handleUpdate(versionSchema, unsubmitGuide))
    .get('/guides/:id', ({scope, params}, response) => {
      response.json(
        database.runRead(db =>
          readGuide(db, scope, getRecord(db, scope, 'guides', params.id).id),
        ),
      );
    })
    .delete('/guides/:id', async ({scope, params, query}, response) => {
      const {version} = parseInput(versionSchema, query);
      await database.runWrite(db => deleteGuide(db, scope, params.id, version));
      response.status(204).end();
    });
};
