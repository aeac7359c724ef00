import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Connection} from './connection';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies each pending `NNN_name.sql` in its own transaction. `user_version` holds the last NNN. */
export const migrateDatabase = (
  {sqlite}: Connection,
  directory = MIGRATIONS_DIRECTORY,
): void => {
  const migrations = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort()
    .map(fileName => ({fileName, version: Number.parseInt(fileName, 10)}));
  const currentVersion = Number(sqlite.pragma('user_version', {simple: true}));
  const latestVersion = Math.max(...migrations.map(({version}) => version));
  if (currentVersion > latestVersion) {
    throw new Error(
      `The database schema version (${currentVersion}) is newer than this server's (${latestVersion}). Upgrade the server.`,
    );
  }

  const pendingMigrations = migrations.filter(
    ({version}) => version > currentVersion,
  );
  for (const {fileName, version} of pendingMigrations) {
    sqlite
      .transaction(() => {
        sqlite.exec(readFileSync(path.join(directory, fileName), 'utf8'));
        sqlite.pragma(`user_version = ${version}`);
      })
      .immediate();
  }
};
