import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Connection} from '../../server/src/database/connection';
import {migrateDatabase} from '../../server/src/database/migrate';
import {
  MAX_IMMEDIATE_PURGE_BYTES,
  purgeIfDue,
} from '../../server/src/database/purge';
import {readDataDirectory} from '../support/storedData';

const NOON = new Date('2026-10-15T15:00:00Z');
const PURGE_TIME = new Date('2026-10-16T06:30:00Z');
const DELETED_NAME = 'Clínica Extinta';

let dataDirectory;
let db;
const openConnection = () =>
  new Connection(path.join(dataDirectory, 'test.sqlite'));
const hasDeletedBytes = () =>
  readDataDirectory({dataDirectory}).includes(DELETED_NAME);

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'guiara-'));
  db = openConnection();
  migrateDatabase(db);
  db.sqlite.exec(`
    INSERT INTO organizations (uuid, name, currency, timeZone, createdAt)
    VALUES ('uuid', '${DELETED_NAME}', 'BRL', 'UTC', '');
    DELETE FROM organizations`);
});

afterEach(() => {
  db.sqlite.close();
  rmSync(dataDirectory, {recursive: true});
});

test('a large database is purged only in the nightly hour', () => {
  db.sqlite.exec(
    `CREATE TABLE padding AS SELECT zeroblob(${MAX_IMMEDIATE_PURGE_BYTES})`,
  );
  purgeIfDue(db, NOON);
  expect(hasDeletedBytes()).toBe(true);
  purgeIfDue(db, PURGE_TIME);
  expect(hasDeletedBytes()).toBe(false);
});

test('a purge that a reader blocked is repeated', () => {
  const reader = openConnection();
  reader.sqlite.exec('BEGIN; SELECT * FROM users');
  db.sqlite.pragma('busy_timeout = 0');
  purgeIfDue(db, NOON);
  reader.sqlite.close();
  expect(hasDeletedBytes()).toBe(true);
  purgeIfDue(db, NOON);
  expect(hasDeletedBytes()).toBe(false);
});
