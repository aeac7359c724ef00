import type {Connection} from './connection';

/** A purge blocks all writes, for a second or two at this size. A larger database waits for PURGE_HOUR_UTC. */
export const MAX_IMMEDIATE_PURGE_BYTES = 100_000_000;

/** 03:00 in Brasília. */
const PURGE_HOUR_UTC = 6;

const isPurgeDue = (db: Connection, now: Date): boolean => {
  if (!db.findRow('SELECT 1 FROM pendingPurges')) {
    return false;
  }
  const {usedBytes} = db.getRow<{usedBytes: number}>(
    `SELECT (page_count - freelist_count) * page_size AS usedBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return (
    usedBytes <= MAX_IMMEDIATE_PURGE_BYTES ||
    now.getUTCHours() === PURGE_HOUR_UTC
  );
};

/**
 * Rewrites the search index, the database file and the WAL without the bytes of deleted organizations.
 * `secure_delete` is not enough: it misses the copies of a row that B-tree balancing leaves in other pages.
 */
export const purgeIfDue = (db: Connection, now: Date): void => {
  if (!isPurgeDue(db, now)) {
    return;
  }
  // FTS5 keeps a deleted row's terms until its segments are merged.
  db.sqlite.exec("INSERT INTO guideSearch (guideSearch) VALUES ('optimize')");
  // VACUUM builds a temporary copy of the whole database, which may not fit in memory.
  db.sqlite.pragma('temp_store = FILE');
  try {
    db.sqlite.exec('VACUUM');
  } finally {
    db.sqlite.pragma('temp_store = MEMORY');
  }
  // A long read, such as a backup, blocks the checkpoint. The purge then stays pending.
  const {busy} = db.getRow<{busy: number}>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (!busy) {
    db.runStatement('DELETE FROM pendingPurges');
  }
};
