import {readdirSync} from 'node:fs';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {inviteUser} from '../support/members';
import {createBlankImage, uploadPhoto} from '../support/photos';
import {runStatement} from '../support/statements';
import {readAllTables, readDataDirectory} from '../support/storedData';

const server = setUpServer();

/** Creates an organization with every kind of record. Its patient data contains `patientName`. */
const createPopulatedClinic = async patientName => {
  const clinic = await createClinic(server);
  const company = await clinic.api.post('/companies', {name: 'Horizonte'});
  const jpeg = await createBlankImage().jpeg().toBuffer();
  const photo = await uploadPhoto(server, clinic.api, jpeg);
  const guide = await clinic.createSubmittedGuide({
    patientName,
    companyId: company.id,
    attachmentId: photo.id,
  });
  await clinic.api.post(`/guides/${guide.id}/notes`, {text: patientName});
  const batch = await runStatement(
    clinic,
    `Guia;Paciente;Valor pago;Valor glosado\n${guide.number};${patientName};170,00;80,00\nTotal;;170,00;80,00`,
  );
  await clinic.api.post(`/imports/${batch.id}/apply`);
  await clinic.fileDispute(await clinic.reloadGuide(guide), '80.00');
  await inviteUser(server, clinic);
  return clinic;
};

const deleteClinic = ({api, organization}, confirmName) =>
  api.delete(`/organizations/${organization.id}`, {confirmName});

/** Users and their sessions belong to no organization. */
const readOrganizationTables = () => ({
  ...readAllTables(server),
  users: [],
  sessions: [],
});

test('every table of organization data cascades from organizations', () => {
  const cascadingTables = server.dependencies.database.runRead(db =>
    db.getRows(`
      WITH RECURSIVE cascading (name) AS (
        SELECT 'organizations'
        UNION
        SELECT t.name FROM cascading, sqlite_schema t, pragma_foreign_key_list(t.name) k
        WHERE k."table" = cascading.name AND k.on_delete = 'CASCADE')
      SELECT name FROM cascading`),
  );
  expect(new Set(Object.keys(readAllTables(server)))).toEqual(
    new Set([
      'users',
      'sessions',
      'pendingPurges',
      'pendingMediaDeletions',
      ...cascadingTables.map(({name}) => name),
    ]),
  );
});

describe('deleting an organization', () => {
  let keptClinic;
  let deletedClinic;
  let tablesBeforeCreation;
  let bytesBeforeDeletion;

  beforeAll(async () => {
    keptClinic = await createPopulatedClinic('Benedita Lacerda');
    tablesBeforeCreation = readOrganizationTables();
    deletedClinic = await createPopulatedClinic('Zulmira Ψωφ');
    bytesBeforeDeletion = readDataDirectory(server);
    await deleteClinic(deletedClinic, 'Clínica Aurora');
  });

  test('restores every table to its rows before the organization existed', () => {
    expect(readOrganizationTables()).toEqual(tablesBeforeCreation);
  });

  test.each([
    ['patient name', 'Zulmira'],
    ['search text', 'zulmira'],
    ['search index term', 'ωφ '],
  ])('leaves no %s in any file', (_, text) => {
    expect(bytesBeforeDeletion.includes(text)).toBe(true);
    expect(readDataDirectory(server).includes(text)).toBe(false);
  });

  test('removes its media directory and no other', () => {
    expect(readdirSync(server.dependencies.mediaDirectory)).toEqual([
      keptClinic.organization.id,
    ]);
  });

  test('keeps the other organization searchable', async () => {
    expect(
      (await keptClinic.api.get('/guides', {q: 'lacerda'})).items,
    ).toMatchObject([{patientName: 'Benedita Lacerda'}]);
  });

  test('ends the access of its owner', async () => {
    await expect(deletedClinic.api.get('/guides')).rejects.toMatchObject({
      status: 403,
      code: 'not_member',
    });
  });
});

test.each([undefined, 'Clínica'])(
  'the confirmation %s deletes nothing',
  async confirmName => {
    const clinic = await createClinic(server);
    await expect(deleteClinic(clinic, confirmName)).rejects.toMatchObject({
      status: 422,
    });
    expect(await clinic.api.get('/organization')).toEqual(clinic.organization);
  },
);

test('the owner of another organization cannot delete it', async () => {
  const {organization} = await createClinic(server);
  const {api} = await createClinic(server);
  await expect(
    deleteClinic({api, organization}, organization.name),
  ).rejects.toMatchObject({status: 403, code: 'not_owner'});
});
