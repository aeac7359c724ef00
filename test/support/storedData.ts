import {execFileSync} from 'node:child_process';

/** Returns the rows of every ordinary table, by table name. */
export const readAllTables = server =>
  server.dependencies.database.runRead(db => {
    const tables = db.getRows(
      "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    return Object.fromEntries(
      tables.map(({name}) => [name, db.getRows(`SELECT * FROM ${name}`)]),
    );
  });

/**
 * Returns the concatenated bytes of every file in the server's data directory. It reads them in a
 * child process, because closing a database file in this one would release SQLite's POSIX locks.
 */
export const readDataDirectory = server =>
  execFileSync(
    'find',
    [server.dataDirectory, '-type', 'f', '-exec', 'cat', '{}', '+'],
    {maxBuffer: Infinity},
  );
