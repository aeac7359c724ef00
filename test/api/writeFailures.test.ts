import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createClinic} from '../support/clinic';
import {OCTOBER, setUpServer} from '../support/jestServer';
import {createBlankImage, uploadPhoto} from '../support/photos';
import {runStatement} from '../support/statements';
import {readAllTables} from '../support/storedData';

const server = setUpServer({environment: {LOG_LEVEL: 'silent'}});
let clinic;
let guide;
beforeEach(async () => {
  clinic = await createClinic(server);
  guide = await clinic.createSubmittedGuide({number: '1'});
});

const executeSql = sql =>
  server.dependencies.database.runWrite(db => db.sqlite.exec(sql));

const expectFailureToStoreNothing = async sendRequest => {
  const tablesBefore = readAllTables(server);
  await expect(sendRequest()).rejects.toMatchObject({
    status: 500,
    code: 'internal',
  });
  expect(readAllTables(server)).toEqual(tablesBefore);
};

describe('when the database refuses the last row of a write', () => {
  const allowWrites = () => executeSql('DROP TRIGGER IF EXISTS refuseWrite');
  beforeEach(() =>
    executeSql(
      "CREATE TRIGGER refuseWrite BEFORE INSERT ON guideEvents BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    ),
  );
  afterEach(allowWrites);

  test('a payment stores nothing', () =>
    expectFailureToStoreNothing(() => clinic.recordPayment(guide, '250.00')));

  test('Apply stores nothing', async () => {
    const batch = await runStatement(clinic, 'Guide,Paid\n1,250.00');
    await expectFailureToStoreNothing(() =>
      clinic.api.post(`/imports/${batch.id}/apply`),
    );
  });

  test('a retry after the fault counts once', async () => {
    await expect(clinic.recordPayment(guide, '100.00')).rejects.toMatchObject({
      status: 500,
    });
    await allowWrites();
    await clinic.recordPayment(guide, '100.00');
    expect(await clinic.api.get('/dashboard', OCTOBER)).toMatchObject({
      billed: '250.00',
      received: '100.00',
      open: '150.00',
    });
  });
});

test('an upload stores nothing when the media directory cannot be written', async () => {
  // A file in the directory's place refuses writes for root too.
  mkdirSync(server.dependencies.mediaDirectory, {recursive: true});
  writeFileSync(
    path.join(server.dependencies.mediaDirectory, clinic.organization.id),
    '',
  );
  const jpeg = await createBlankImage().jpeg().toBuffer();
  await expectFailureToStoreNothing(() =>
    uploadPhoto(server, clinic.api, jpeg),
  );
});
