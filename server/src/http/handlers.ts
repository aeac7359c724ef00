import type {RequestHandler} from 'express';
import type {z} from 'zod';
import {parseInput} from '../../../domain/api/validation';
import type {Connection} from '../database/connection';
import type {Database} from '../database/database';
import type {Scope} from '../scope';

type Operation<Input> = (db: Connection, scope: Scope, input: Input) => unknown;
type RecordOperation<Input> = (
  db: Connection,
  scope: Scope,
  uuid: string,
  input: Input,
) => unknown;

/** Adapts operations to Express: each handler validates its input and runs one transaction. */
export const createHandlers = (database: Database) => ({
  /** A read whose input is the query string. */
  handleQuery:
    <Input>(
      schema: z.ZodType<Input>,
      operation: Operation<Input>,
    ): RequestHandler =>
    ({scope, query}, response) => {
      const input = parseInput(schema, query);
      response.json(database.runRead(db => operation(db, scope, input)));
    },

  /** A write that creates a record from the body. */
  handleCreate:
    <Input>(
      schema: z.ZodType<Input>,
      operation: Operation<Input>,
    ): RequestHandler =>
    async ({scope, body}, response) => {
      const input = parseInput(schema, body);
      response
        .status(201)
        .json(await database.runWrite(db => operation(db, scope, input)));
    },

  /** A write to the record named by the `:id` path parameter. */
  handleUpdate:
    <Input>(
      schema: z.ZodType<Input>,
      operation: RecordOperation<Input>,
    ): RequestHandler<{id: string}> =>
    async ({scope, params, body}, response) => {
      const input = parseInput(schema, body);
      response.json(
        await database.runWrite(db => operation(db, scope, params.id, input)),
      );
    },
});
