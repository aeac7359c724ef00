import {Router} from 'express';
import {pageQuerySchema} from '../../../domain/api/common';
import {
  createGuideSchema,
  submitDraftsSchema,
  submitGuideSchema,
  updateGuideSchema,
} from '../../../domain/api/guides';
import {versionSchema} from '../../../domain/api/ledger';
import {noteSchema} from '../../../domain/api/notes';
import {suggestionQuerySchema} from '../../../domain/api/suggestions';
import {parseInput} from '../../../domain/api/validation';
import {getRecord} from '../database/records';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {createGuide, deleteGuide, updateGuide} from './editGuide';
import {addNote, listNotes} from './notes';
import {readGuide} from './readGuide';
import {submitDrafts, submitGuide, unsubmitGuide} from './submitGuide';
import {suggestPatients} from './suggestPatients';
import {suggestProcedures} from './suggestProcedures';

export const createGuideRouter = ({database}: AppDependencies): Router => {
  const {handleCreate, handleQuery, handleUpdate} = createHandlers(database);
  return Router()
    .post('/guides', handleCreate(createGuideSchema, createGuide))
    .post('/guides/submit', async ({scope, body}, response) => {
      const input = parseInput(submitDraftsSchema, body);
      response.json(
        await database.runWrite(db => submitDrafts(db, scope, input)),
      );
    })
    .put('/guides/:id', handleUpdate(updateGuideSchema, updateGuide))
    .post('/guides/:id/submit', handleUpdate(submitGuideSchema, submitGuide))
    .post('/guides/:id/unsubmit', handleUpdate(versionSchema, unsubmitGuide))
    .post('/guides/:id/notes', handleUpdate(noteSchema, addNote))
    .get('/patients', handleQuery(suggestionQuerySchema, suggestPatients))
    .get('/procedures', handleQuery(suggestionQuerySchema, suggestProcedures))
    .get('/guides/:id/notes', ({scope, params, query}, response) => {
      const page = parseInput(pageQuerySchema, query);
      response.json(
        database.runRead(db => listNotes(db, scope, params.id, page)),
      );
    })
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
