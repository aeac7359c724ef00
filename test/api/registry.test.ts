import {randomUUID} from 'node:crypto';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
beforeEach(async () => {
  clinic = await createClinic(server);
});

test('a PATCH changes only the fields that it names', async () => {
  expect(
    await clinic.api.patch(`/agreements/${clinic.agreement.id}`, {
      active: false,
    }),
  ).toEqual({...clinic.agreement, active: false});
});

test('an unused doctor can be deleted', async () => {
  await clinic.api.delete(`/doctors/${clinic.doctor.id}`);
  expect((await clinic.api.get('/doctors')).items).toEqual([]);
});

test.each([
  ['agreements', 'agreementId'],
  ['doctors', 'doctorId'],
  ['companies', 'companyId'],
])('%s that a guide references cannot be deleted', async (kind, field) => {
  const company = await clinic.api.post('/companies', {name: 'Horizonte'});
  const guide = await clinic.createDraft({companyId: company.id});
  await expect(
    clinic.api.delete(`/${kind}/${guide[field]}`),
  ).rejects.toMatchObject({status: 409, code: 'in_use'});
});

test('a repeated create with the same id adds nothing', async () => {
  const company = {id: randomUUID(), name: 'Horizonte'};
  await clinic.api.post('/companies', company);
  await clinic.api.post('/companies', company);
  expect((await clinic.api.get('/companies')).items).toMatchObject([company]);
});

test('an organization in BRL needs a valid CPF or CNPJ', async () => {
  await expect(
    clinic.api.post('/companies', {name: 'Horizonte', taxId: '123'}),
  ).rejects.toMatchObject({
    status: 422,
    fields: {taxId: {code: 'invalid_tax_id'}},
  });
});

test('an organization in another currency accepts any tax ID', async () => {
  const {organization} = await createClinic(server, {
    currency: 'USD',
    taxId: '12-3456789',
  });
  expect(organization.taxId).toBe('12-3456789');
});
