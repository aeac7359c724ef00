import express, {Router, type Request, type RequestHandler} from 'express';
import type {z} from 'zod';
import {pageQuerySchema} from '../../../domain/api/common';
import {
  applySchema,
  batchListQuerySchema,
  decisionSchema,
  lineListQuerySchema,
  MAX_STATEMENT_BYTES,
  omittedGuideQuerySchema,
  readingQuerySchema,
  runSchema,
  undoSchema,
  uploadSchema,
} from '../../../domain/api/statements';
import {parseInput} from '../../../domain/api/validation';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import type {JobInput, JobName} from '../database/jobs';
import type {AppDependencies} from '../dependencies';
import {getHttpStatus} from '../http/errorHandler';
import {createHandlers} from '../http/handlers';
import type {Scope} from '../scope';
import {getBatch, listBatches, readBatch, type BatchRow} from './batches';
import {listGroups, listLines} from './listLines';
import {listOmittedGuides} from './omittedGuides';
import {listSkippedRows} from './skippedRows';

type BatchParams = {id: string};

// Base64 is 4/3 of the file's size; the rest leaves room for the other fields.
const parseLargeJson = express.json({limit: MAX_STATEMENT_BYTES * 1.4});

export const parseStatementBody: RequestHandler = (request, response, next) =>
  parseLargeJson(request, response, error =>
    next(getHttpStatus(error) === 413 ? new AppError('file_too_large') : error),
  );

export const createStatementRouter = ({database}: AppDependencies): Router => {
  const {handleQuery} = createHandlers(database);

  const handleBatchList =
    <Query>(
      schema: z.ZodType<Query>,
      listItems: (
        db: Connection,
        scope: Scope,
        batch: BatchRow,
        query: Query,
      ) => unknown,
    ): RequestHandler<BatchParams> =>
    ({scope, params, query}, response) => {
      const input = parseInput(schema, query);
      response.json(
        database.runRead(db =>
          listItems(db, scope, getBatch(db, scope, params.id), input),
        ),
      );
    };

  const handleBatchJob =
    <Name extends JobName>(
      name: Name,
      getInput: (request: Request<BatchParams>) => JobInput<Name>,
    ): RequestHandler<BatchParams> =>
    async (request, response) => {
      response.json(
        await database.runJob(name, request.scope, getInput(request)),
      );
    };

  const parseBody =
    <Body extends object>(schema: z.ZodType<Body>) =>
    ({body, params}: Request<BatchParams>) => ({
      ...parseInput(schema, body),
      batchUuid: params.id,
    });

  return Router()
    .get('/imports', handleQuery(batchListQuerySchema, listBatches))
    .post('/imports', async ({scope, body}, response) => {
      const input = parseInput(uploadSchema, body);
      response
        .status(201)
        .json(await database.runJob('uploadStatement', scope, input));
    })
    .get('/imports/:id', ({scope, params}, response) => {
      response.json(database.runRead(db => readBatch(db, scope, params.id)));
    })
    .get('/imports/:id/lines', handleBatchList(lineListQuerySchema, listLines))
    .get(
      '/imports/:id/groups',
      handleBatchList(lineListQuerySchema, listGroups),
    )
    .get(
      '/imports/:id/skipped-rows',
      handleBatchList(pageQuerySchema, listSkippedRows),
    )
    .get(
      '/imports/:id/omitted-guides',
      handleBatchList(omittedGuideQuerySchema, listOmittedGuides),
    )
    .get(
      '/imports/:id/reading',
      handleBatchJob('previewReading', ({query, params}) => ({
        ...parseInput(readingQuerySchema, query),
        batchUuid: params.id,
      })),
    )
    .post('/imports/:id/run', handleBatchJob('runBatch', parseBody(runSchema)))
    .post(
      '/imports/:id/refresh',
      handleBatchJob('refreshBatch', ({params}) => ({batchUuid: params.id})),
    )
    .post(
      '/imports/:id/decisions',
      handleBatchJob('decideLines', parseBody(decisionSchema)),
    )
    .post(
      '/imports/:id/undo',
      handleBatchJob('undoBatch', parseBody(undoSchema)),
    )
    .post(
      '/imports/:id/discard',
      handleBatchJob('discardBatch', ({params}) => ({batchUuid: params.id})),
    )
    .post('/imports/:id/apply', async (request, response) => {
      const batch = await database.runJob(
        'applyBatch',
        request.scope,
        parseBody(applySchema)(request),
      );
      // Thrown here, because an error inside the job would roll back the new results.
      if (batch.status !== 'applied') {
        throw new AppError('batch_changed');
      }
      response.json(batch);
    });
};
