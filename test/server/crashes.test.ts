import {statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {ALL_TIME} from '../../domain/periods';
import {createClinic} from '../support/clinic';
import {setUpProcesses} from '../support/serverProcess';
import {runStatement} from '../support/statements';

const {createDirectory, spawnScript, startServerProcess} = setUpProcesses();

const SPILLED_BYTE_COUNT = 8_000_000;

/** Writes more than SQLite's cache holds, which spills uncommitted pages to the WAL, and never returns. */
const SPILL_AND_HANG_SQL = `
  INSERT INTO padding VALUES (randomblob(80000000));
  SELECT count(*) FROM (WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT i FROM n);`;

const withDatabase = (databasePath, action) => {
  const database = new Sqlite(databasePath);
  const result = action(database);
  database.close();
  return result;
};

const killAfterSpill = async (script, databasePath) => {
  while (
    !(
      statSync(`${databasePath}-wal`, {throwIfNoEntry: false})?.size >
      SPILLED_BYTE_COUNT
    ) &&
    script.child.signalCode === null
  ) {
    await sleep(20);
  }
  await script.stop('SIGKILL');
};

/** Kills the server while the request to `requestPath` writes its third guide, and starts it again. */
const crashDuringRequest = async (server, clinic, requestPath) => {
  withDatabase(server.databasePath, database =>
    database.exec(`
    CREATE TABLE padding (content);
    CREATE TRIGGER hang AFTER INSERT ON guideEvents WHEN new.guideId = 3 BEGIN ${SPILL_AND_HANG_SQL} END;`),
  );
  await Promise.all([
    expect(clinic.api.post(requestPath)).rejects.toThrow('fetch failed'),
    killAfterSpill(server, server.databasePath),
  ]);

  const restarted = await startServerProcess(server.dataDirectory);
  withDatabase(server.databasePath, database =>
    database.exec('DROP TRIGGER hang'),
  );
  return restarted.connect(clinic);
};

describe('a statement that pays three guides', () => {
  let server;
  let clinic;
  let batchPath;
  beforeEach(async () => {
    server = await startServerProcess();
    clinic = await createClinic(server);
    for (const number of ['1', '2', '3']) {
      await clinic.createSubmittedGuide({number});
    }
    batchPath = `/imports/${(await runStatement(clinic, 'Guide,Paid\n1,250.00\n2,250.00\n3,250.00')).id}`;
  });

  const readState = api =>
    Promise.all([
      api.get(batchPath),
      api.get('/guides'),
      api.get('/payments'),
      api.get('/reports/by-procedure', ALL_TIME),
    ]);

  test('a crash during Apply changes nothing', async () => {
    const stateBefore = await readState(clinic.api);
    const api = await crashDuringRequest(server, clinic, `${batchPath}/apply`);
    expect(await readState(api)).toEqual(stateBefore);
  });

  test('a crash during Undo keeps the acknowledged Apply whole', async () => {
    await clinic.api.post(`${batchPath}/apply`);
    const stateBefore = await readState(clinic.api);
    const api = await crashDuringRequest(server, clinic, `${batchPath}/undo`);
    expect(await readState(api)).toEqual(stateBefore);
  });
});

test('a crash during a migration leaves the previous schema version whole', async () => {
  const directory = createDirectory();
  const databasePath = path.join(directory, 'test.sqlite');
  writeFileSync(path.join(directory, '001.sql'), 'CREATE TABLE first (id)');
  writeFileSync(
    path.join(directory, '002.sql'),
    `DROP TABLE first; CREATE TABLE padding (content); ${SPILL_AND_HANG_SQL}`,
  );

  await killAfterSpill(
    spawnScript(['test/support/migrateScript.ts', databasePath, directory]),
    databasePath,
  );

  expect(
    withDatabase(databasePath, database =>
      database
        .prepare(
          'SELECT name, user_version FROM sqlite_schema, pragma_user_version',
        )
        .all(),
    ),
  ).toEqual([{name: 'first', user_version: 1}]);
});
