import Piscina from 'piscina';
import {AppError} from '../../../domain/errors';
import type {Scope} from '../scope';
import {Connection} from './connection';
import {JOBS, type JobName, type JobOutcome} from './jobs';

interface JobRequest {
  name: JobName;
  scope: Scope;
  /** `Database.runJob` checks this type against the job's name. */
  input: never;
}

const db = new Connection(Piscina.workerData.databasePath);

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

/**
 * Implements `Database.purgeDeletedData`. `secure_delete` cannot replace VACUUM, because it misses
 * the copies of a row that B-tree balancing leaves in other pages.
 */
export const purgeDeletedData = (): void => {
  // FTS5 keeps a deleted row's terms until its segments are merged.
  db.sqlite.exec("INSERT INTO guideSearch (guideSearch) VALUES ('optimize')");
  // VACUUM builds a temporary copy of the whole database, which may not fit in memory.
  db.sqlite.pragma('temp_store = FILE');
  try {
    db.sqlite.exec('VACUUM');
  } finally {
    db.sqlite.pragma('temp_store = MEMORY');
  }
  db.sqlite.pragma('wal_checkpoint(TRUNCATE)');
};

export default executeJob;
