import {createClinic, DEFAULT_ITEMS} from '../support/clinic';
import {
  addItem,
  getButton,
  getCard,
  getField,
  getText,
  openClinic,
  openGuide,
  openTab,
  signIn,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {addNote, dropNextResponse, fillNewGuide} from './support/guideActions';

const API_PATTERN = '**/api/**';
const CONNECTION_MESSAGE =
  'This needs a connection. Check your internet and try again.';

// The page itself must still load after a restart, so these block only the API.
const blockServer = page => page.route(API_PATTERN, route => route.abort());
const unblockServer = page => page.unroute(API_PATTERN);

const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));
const waitUntilStored = (page, text) =>
  expect.poll(() => readStorage(page)).toContain(text);

const listNoteTexts = async (clinic, guide) =>
  (await clinic.api.get(`/guides/${guide.id}/notes`)).items.map(
    note => note.text,
  );

test('acceptance 9: a note added offline is queued and syncs after reconnection', async ({
  page,
  context,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide();
  await openClinic(page, clinic);
  await waitUntilStored(page, guide.patientName);

  await context.setOffline(true);
  await openTab(page, 'Guides');
  await expect(getText(page, 'Offline')).toBeVisible();
  await openGuide(page, guide);
  await addNote(page, 'Called the payer.');
  await expect(page.getByTestId('note')).toContainText('Waiting to sync');
  expect(await listNoteTexts(clinic, guide)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByTestId('note')).not.toContainText('Waiting to sync');
  expect(await listNoteTexts(clinic, guide)).toEqual(['Called the payer.']);
});

test('ten offline drafts survive a restart and a lost response, and only the refused one waits', async ({
  page,
  context,
  clinic,
}) => {
  const numbers = Array.from({length: 10}, (_, index) => `A${index}`);
  await clinic.createDraft({number: 'A0'});
  await openClinic(page, clinic);
  await openTab(page, 'Guides');
  await waitUntilStored(page, clinic.doctor.registryNumber);

  await context.setOffline(true);
  await fillNewGuide(page, '');
  await addItem(page, DEFAULT_ITEMS[0]);
  for (const number of numbers) {
    await expect(getField(page, 'Guide number')).toHaveValue('');
    await getField(page, 'Guide number').fill(number);
    await getField(page, 'Patient name').fill(`Offline ${number}`);
    await tapButton(
      page,
      number === 'A9' ? 'Save draft' : 'Save and add another',
    );
  }
  await addNote(page, 'Authorized by phone.');
  await waitUntilStored(page, 'Authorized by phone.');

  const createResponse = await dropNextResponse(page, '**/api/guides');
  await blockServer(page);
  await context.setOffline(false);
  await page.reload();
  await openTab(page, 'Guides');
  await expect(getButton(page, 'Show all 11')).toBeVisible();
  await unblockServer(page);
  await expect(getCard(page, 'Waiting to sync')).toBeHidden({timeout: 45_000});

  const {items} = await clinic.api.get('/guides', {q: 'Offline'});
  expect(createResponse.isDropped).toBe(true);
  expect(items.map(guide => guide.number).reverse()).toEqual(numbers.slice(1));
  expect(await listNoteTexts(clinic, items[0])).toEqual([
    'Authorized by phone.',
  ]);
  await expect(getCard(page, 'Needs attention')).toContainText(
    /Offline A0.*R\$\s200\.00.*already has a guide with this number/,
  );
});

test('a refused draft is fixed in the form', async ({
  page,
  context,
  clinic,
}) => {
  await clinic.createDraft({number: '7'});
  await openClinic(page, clinic);
  await openTab(page, 'Guides');
  await fillNewGuide(page, '7');
  await context.setOffline(true);
  await tapButton(page, 'Save draft');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await tapButton(page, 'Fix draft');
  await getField(page, 'Guide number').fill('8');
  await tapButton(page, 'Save draft');

  await expect(page.getByTestId('guide-heading')).toContainText('Draft');
  expect((await clinic.api.get('/guides', {q: 'André'})).items).toMatchObject([
    {number: '8'},
  ]);
});

test('an edit after a lost create response reaches the server', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '7');
  await addItem(page, DEFAULT_ITEMS[0]);
  await dropNextResponse(page, '**/api/guides');
  await tapButton(page, 'Submit');
  await expect(getText(page, CONNECTION_MESSAGE)).toBeVisible();

  await getField(page, 'Patient name').fill('Ana Lima');
  await tapButton(page, 'Submit');

  await expect(page.getByTestId('guide-heading')).toContainText('Submitted');
  expect((await clinic.api.get('/guides')).items).toMatchObject([
    {patientName: 'Ana Lima'},
  ]);
});

test('a cold start with a server that never answers shows cached data and its age', async ({
  page,
  clinic,
}) => {
  const guide = await clinic.recordPayment(
    await clinic.createSubmittedGuide(),
    '170.00',
  );
  await openClinic(page, clinic);
  await openGuide(page, guide);
  await waitUntilStored(page, 'Eletrocardiograma');

  await page.route(API_PATTERN, () => {});
  await page.reload();

  await expect(page.getByTestId('figure-received')).toContainText('R$ 170.00');
  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(getText(page, /^Last updated/)).toBeVisible();
  await openGuide(page, guide);
  await expect(getCard(page, 'Items')).toContainText('Eletrocardiograma');
});

test('a search offline finds cached guides', async ({
  page,
  context,
  clinic,
}) => {
  await clinic.createDraft();
  await clinic.createDraft({patientName: 'Ana Lima'});
  await openClinic(page, clinic);
  await waitUntilStored(page, 'Ana Lima');
  await context.setOffline(true);
  await openTab(page, 'Guides');
  await page.getByPlaceholder('Patient, guide number or doctor').fill('lima');

  await expect(
    getText(page, 'Searching only the guides saved on this device.'),
  ).toBeVisible();
  await expect(getButton(page, /Draft$/)).toHaveText([/Ana Lima/]);
});

test('a money action says that it needs a connection', async ({
  page,
  context,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide();
  await openClinic(page, clinic);
  await openGuide(page, guide);
  await expect(getCard(page, 'Items')).toBeVisible();
  await context.setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await tapButton(page, 'Record payment');

  await expect(getText(page, CONNECTION_MESSAGE)).toBeVisible();
});

test('another user on the same device sees nothing of the first', async ({
  page,
  context,
  server,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide();
  const otherClinic = await createClinic(server, {name: 'Clínica Boreal'});
  await openClinic(page, clinic);
  await openTab(page, 'Guides');
  await waitUntilStored(page, guide.patientName);
  await fillNewGuide(page, '7');
  await context.setOffline(true);
  await tapButton(page, 'Save draft');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  await tapButton(page, 'Back');

  await openTab(page, 'More');
  await tapButton(page, 'Sign out');
  await expect(getText(page, /^1 draft or note has not synced/)).toBeVisible();
  await tapButton(page, 'Sign out');
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(/Conceição|André|Aurora/);

  await context.setOffline(false);
  await signIn(page, otherClinic.api.session.user);
  await tapButton(page, /Clínica Boreal/);
  await openTab(page, 'Guides');
  await expect(getText(page, 'No guides yet')).toBeVisible();
});
