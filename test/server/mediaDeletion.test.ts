import {readdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {createClinic} from '../support/clinic';
import {createBlankImage, uploadPhoto} from '../support/photos';
import {setUpProcesses} from '../support/serverProcess';

const {startServerProcess} = setUpProcesses();

const POLL_INTERVAL_MS = 20;

const createClinicWithPhoto = async server => {
  const clinic = await createClinic(server);
  await uploadPhoto(
    server,
    clinic.api,
    await createBlankImage().jpeg().toBuffer(),
  );
  return clinic;
};

test('start-up removes the photos of an organization whose deletion a crash interrupted', async () => {
  const server = await startServerProcess();
  const keptClinic = await createClinicWithPhoto(server);
  const deletedClinic = await createClinicWithPhoto(server);
  await server.stop();
  const database = new Sqlite(server.databasePath);
  database
    .prepare('DELETE FROM organizations WHERE uuid = ?')
    .run(deletedClinic.organization.id);
  database.close();

  await startServerProcess(server.dataDirectory);

  const listMediaDirectories = () =>
    readdirSync(path.join(server.dataDirectory, 'media'));
  while (listMediaDirectories().length > 1) {
    await delay(POLL_INTERVAL_MS);
  }
  expect(listMediaDirectories()).toEqual([keptClinic.organization.id]);
});
