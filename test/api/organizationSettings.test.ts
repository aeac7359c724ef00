import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
beforeEach(async () => {
  clinic = await createClinic(server);
});

const updateSettings = changes => clinic.api.patch('/organization', changes);

test.each([
  {name: 'Clínica Boreal'},
  {taxId: '12.ABC.345/01DE-35'},
  {currency: 'EUR'},
  {timeZone: 'America/Manaus'},
])('a PATCH of %j changes only that field', async changes => {
  await updateSettings(changes);
  expect(await clinic.api.get('/organization')).toEqual({
    ...clinic.organization,
    ...changes,
  });
});

test.each([
  ['name', ' ', 'required'],
  ['taxId', '123', 'invalid_tax_id'],
  ['currency', 'real', 'invalid'],
  ['timeZone', 'Mars/Olympus', 'invalid'],
])('the %s "%s" is refused', async (field, value, code) => {
  await expect(updateSettings({[field]: value})).rejects.toMatchObject({
    status: 422,
    fields: {[field]: {code}},
  });
});

test('the currency is fixed once there is a guide', async () => {
  await clinic.createDraft();
  await expect(updateSettings({currency: 'USD'})).rejects.toMatchObject({
    fields: {currency: {code: 'currency_fixed'}},
  });
});

test('the time zone decides the date of a submission', async () => {
  await updateSettings({timeZone: 'Asia/Tokyo'});
  expect((await clinic.createSubmittedGuide()).submittedOn).toBe('2026-10-16');
});
