import {Mutex} from 'async-mutex';
import Piscina from 'piscina';
import {AppError} from '../../../domain/errors';
import type {Scope} from '../scope';
import {Connection} from './connection';
import type {JobInput, JobName, JobOutcome, JobResult} from './jobs';
import {migrateDatabase} from './migrate';

export const DATABASE_FILE_NAME = 'guiara.sqlite';

/** Every `run` method runs its operation in one transaction. Writes and jobs share one FIFO queue. */
export interface Database {
  runRead<Result>(operation: (db: Connection) => Result): Result;
  runWrite<Result>(operation: (db: Connection) => Result): Promise<Result>;
  /** Runs a long write on the worker thread, so that the main thread keeps answering reads. */
  runJob<Name extends JobName>(
    name: Name,
    scope: Scope,
    input: JobInput<Name>,
  ): Promise<JobResult<Name>>;
  /** Rewrites the search index, the database file and the WAL without deleted rows. Writes wait for it. */
  purgeDeletedData(): Promise<void>;
  close(): Promise<void>;
}

/** `workerExecArgv` holds Node options for the worker thread, which inherits the process's by default. */
export const openDatabase = (
  databasePath: string,
  workerExecArgv?: string[],
): Database => {
  const db = new Connection(databasePath);
  migrateDatabase(db);

  const writeLock = new Mutex();
  const workerPool = new Piscina({
    filename: require.resolve('./worker'),
    workerData: {databasePath},
    execArgv: workerExecArgv,
    minThreads: 1,
    maxThreads: 1,
  });

  return {
    runRead: operation => db.sqlite.transaction(operation).deferred(db),
    runWrite: operation =>
      writeLock.runExclusive(() =>
        db.sqlite.transaction(operation).immediate(db),
      ),
    runJob: (name, scope, input) =>
      writeLock.runExclusive(async () => {
        const outcome: JobOutcome<JobResult<typeof name>> =
          await workerPool.run({name, scope, input});
        if ('error' in outcome) {
          const {code, params, fields} = outcome.error;
          throw new AppError(code, params, fields);
        }
        return outcome.result;
      }),
    purgeDeletedData: () =>
      writeLock.runExclusive(() =>
        workerPool.run(undefined, {name: 'purgeDeletedData'}),
      ),
    close: async () => {
      await writeLock.waitForUnlock();
      await workerPool.destroy();
      db.sqlite.close();
    },
  };
};
