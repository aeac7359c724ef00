import express, {Router, type RequestHandler} from 'express';
import {pageQuerySchema} from '../../../domain/api/common';
import {
  applySchema,
  lineListQuerySchema,
  MAX_STATEMENT_BYTES,
  runSchema,
  uploadSchema,
} from '../../../domain/api/statements';
import {parseInput} from '../../../domain/api/validation';
import {AppError} from '../../../domain/errors';
import type {AppDependencies} from '../dependencies';
import {getHttpStatus} from '../http/errorHandler';
import {createHandlers} from '../http/handlers';
import {listBatches, listLines, readBatch} from './batches';

// Base64 is 4/3 of the file's size; the rest leaves room for the other fields.
const parseLargeJson = express.json({limit: MAX_STATEMENT_BYTES * 1.4});

export const parseStatementBody: RequestHandler = (request, response, next) =>
  parseLargeJson(request, response, error =>
    next(getHttpStatus(error) === 413 ? new AppError('file_too_large') : error),
  );

export const createStatementRouter = ({database}: AppDependencies): Router => {
  const {handleQuery} = createHandlers(database);
  return Router()
    .get('/imports', handleQuery(pageQuerySchema, listBatches))
    .get('/imports/:id', ({scope, params}, response) => {
      response.json(database.runRead(db => readBatch(db, scope, params.id)));
    })
    .get('/imports/:id/lines', ({scope, params, query}, response) => {
      const input = parseInput(lineListQuerySchema, query);
      response.json(
        database.runRead(db => listLines(db, scope, params.id, input)),
      );
    })
    .post('/imports', async ({scope, body}, response) => {
      response
        .status(201)
        .json(
          await database.runJob(
            'uploadStatement',
            scope,
            parseInput(uploadSchema, body),
          ),
        );
    })
    .post('/imports/:id/run', async ({scope, params, body}, response) => {
      response.json(
        await database.runJob('runBatch', scope, {
          ...parseInput(runSchema, body),
          batchUuid: params.id,
        }),
      );
    })
    .post('/imports/:id/apply', async ({scope, params, body}, response) => {
      response.json(
        await database.runJob('applyBatch', scope, {
          ...parseInput(applySchema, body),
          batchUuid: params.id,
        }),
      );
    });
};
