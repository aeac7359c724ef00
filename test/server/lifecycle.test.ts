import {once} from 'node:events';
import http from 'node:http';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {createClinic} from '../support/clinic';
import {createBlankImage, uploadPhoto} from '../support/photos';
import {setUpProcesses} from '../support/serverProcess';

const {createDirectory, spawnScript, startServerProcess} = setUpProcesses();

const isListening = url =>
  fetch(`${url}/health`).then(
    () => true,
    () => false,
  );

test('the production server names every missing setting', async () => {
  const script = spawnScript(['server/src/main.ts'], {
    MAIL_FROM: 'guiara@example.com',
  });
  expect(await script.exitCode).toBe(1);
  expect(script.getOutput()).toContain(
    'GOOGLE_CLIENT_IDS is not set; SMTP_URL is not set',
  );
});

test('the server refuses a database newer than itself', async () => {
  const directory = createDirectory();
  const database = new Sqlite(path.join(directory, 'guiara.sqlite'));
  database.pragma('user_version = 9999');
  database.close();
  await expect(startServerProcess(directory)).rejects.toThrow(
    'is newer than this server',
  );
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startServerProcess();
  const clinic = await createClinic(server);
  const request = http.request(`${server.url}/guides`, {
    method: 'POST',
    headers: {
      ...clinic.api.headers,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  while (await isListening(server.url)) {
    // The server stops listening as soon as it handles the signal.
  }
  const [response] = await once(
    request.end(JSON.stringify(clinic.buildGuide())),
    'response',
  );

  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('the log holds no token and no patient data', async () => {
  const server = await startServerProcess();
  const clinic = await createClinic(server);
  await clinic.createDraft({patientName: 'Zuleica Prado'});
  await clinic.api.get('/guides', {q: 'Zuleica'});
  await fetch(`${server.url}/guides`, {
    method: 'POST',
    headers: {...clinic.api.headers, 'Content-Type': 'application/json'},
    body: '{"patientName": Zuleica',
  });
  await server.stop('SIGTERM');

  expect(server.getOutput()).toContain('/guides');
  expect(server.getOutput()).not.toContain('Zuleica');
  expect(server.getOutput()).not.toContain(clinic.api.session.sessionToken);
});

test('a backup of a running server restores its guides and photos', async () => {
  const server = await startServerProcess();
  const clinic = await createClinic(server);
  const photo = await uploadPhoto(
    server,
    clinic.api,
    await createBlankImage().jpeg().toBuffer(),
  );
  const guide = await clinic.recordPayment(
    await clinic.createSubmittedGuide({attachmentId: photo.id}),
    '100.00',
  );
  const backupDirectory = path.join(createDirectory(), 'backup');

  expect(
    await spawnScript(['server/src/backup/main.ts', backupDirectory], {
      DATA_DIR: server.dataDirectory,
    }).exitCode,
  ).toBe(0);
  const restored = await startServerProcess(backupDirectory);

  expect(await restored.connect(clinic).get(`/guides/${guide.id}`)).toEqual(
    guide,
  );
  const photoResponse = await fetch(`${restored.url}/media/${photo.mediaKey}`, {
    headers: clinic.api.headers,
  });
  expect(photoResponse.headers.get('Content-Type')).toBe('image/jpeg');
});
