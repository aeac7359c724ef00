import Piscina from 'piscina';
import {AppError} from '../../../domain/errors';
import type {Scope} from '../scope';
import {Connection} from './connection';
import {JOBS, type JobName, type JobOutcome} from './jobs';
import {purgeIfDue} from './purge';

interface JobRequest {
  name: JobName;
  scope: Scope;
  /** `Database.runJob` checks this type against the job's name. */
  input: never;
}

const db = new Connection(Piscina.workerData.databasePath);
db.sqlite.pragma('wal_autocheckpoint = 0');
// 40 MB holds the pages that a 10,000-line statement changes, so none is written twice.
db.sqlite.pragma('cache_size = -40000');

const executeJob = ({name, scope, input}: JobRequest): JobOutcome<unknown> => {
  try {
    return {
      result: db.sqlite
        .transaction(() => JOBS[name](db, scope, input))
        .immediate(),
    };
  } catch (error) {
    if (error instanceof AppError) {
      return {error: error.body};
    }
    throw error;
  }
};

export const checkpointWal = (): void => {
  db.sqlite.pragma('wal_checkpoint(PASSIVE)');
};

export const purgeDeletedData = (): void => purgeIfDue(db, new Date());

export default executeJob;
