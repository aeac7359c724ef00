import {Mutex} from 'async-mutex';
import Piscina from 'piscina';
import {AppError} from '../../../domain/errors';
import type {Scope} from '../scope';
import {Connection} from './connection';
import type {JobInput, JobName, JobOutcome, JobResult} from './jobs';
import {migrateDatabase} from './migrate';

export const DATABASE_FILE_NAME = 'guiara.sqlite';

const PURGE_CHECK_INTERVAL_MS = 20 * 60 * 1000;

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
  /** Erases the bytes of deleted organizations, unless the database is too large to do so now. */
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
    // Without a limit V8 lets garbage accumulate. A statement at the size limit needs far less.
    resourceLimits: {maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24},
  });

  const runJob: Database['runJob'] = async (name, scope, input) => {
    const releaseLock = await writeLock.acquire();
    try {
      const outcome: JobOutcome<JobResult<typeof name>> = await workerPool.run({
        name,
        scope,
        input,
      });
      if ('error' in outcome) {
        const {code, params, fields} = outcome.error;
        throw new AppError(code, params, fields);
      }
      return outcome.result;
    } finally {
      // The job is already durable in the WAL, so its response does not wait for the checkpoint. The
      // next write does wait, or else it would run that checkpoint on the main thread.
      workerPool
        .run(undefined, {name: 'checkpointWal'})
        .catch(process.emitWarning)
        .finally(releaseLock);
    }
  };

  const purgeDeletedData = () =>
    writeLock.runExclusive(() =>
      workerPool.run(undefined, {name: 'purgeDeletedData'}),
    );
  // Completes a purge that was deferred, or interrupted by a crash.
  const purgeTimer = setInterval(
    () => purgeDeletedData().catch(process.emitWarning),
    PURGE_CHECK_INTERVAL_MS,
  ).unref();

  return {
    runRead: operation => db.sqlite.transaction(operation).deferred(db),
    runWrite: operation =>
      writeLock.runExclusive(() =>
        db.sqlite.transaction(operation).immediate(db),
      ),
    runJob,
    purgeDeletedData,
    close: async () => {
      clearInterval(purgeTimer);
      await writeLock.waitForUnlock();
      await workerPool.destroy();
      db.sqlite.close();
    },
  };
};
