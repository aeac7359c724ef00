import {DEFAULT_ITEMS} from '../support/clinic';
import {
  getButton,
  getField,
  getText,
  openClinic,
  openNewGuideForm,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {fillNewGuide} from './support/guideActions';

const CONSULTATION = {...DEFAULT_ITEMS[0], quantity: 1};

test.beforeEach(async ({page, clinic}) => {
  await clinic.createSubmittedGuide({
    patientCard: '0064 8812',
    items: [CONSULTATION],
  });
  await openClinic(page, clinic);
  await openTab(page, 'Guides');
});

test('a repeat consultation takes its number, three letters and three taps in the form', async ({
  page,
  clinic,
}) => {
  await openNewGuideForm(page);
  await expect(getField(page, 'Guide number')).toBeFocused();
  await page.keyboard.type('204872\n');
  await expect(getField(page, 'Patient name')).toBeFocused();
  await page.keyboard.type('con');
  await tapButton(page, /^Conceição Ferreira/);
  await tapButton(page, /^Consulta/);
  await tapButton(page, 'Submit');

  await expect(page.getByTestId('guide-heading')).toContainText('Submitted');
  expect((await clinic.api.get('/guides', {q: '204872'})).items).toMatchObject([
    {
      patientName: 'Conceição Ferreira',
      patientCard: '0064 8812',
      billedTotal: '100.00',
    },
  ]);
});

test('a second patient suggestion replaces what the first one filled', async ({
  page,
  clinic,
}) => {
  const {id: agreementId} = await clinic.api.post('/agreements', {
    payerName: 'Sanare',
    paymentTermDays: 60,
  });
  await clinic.createDraft({patientName: 'Ana Lima', agreementId});
  await page.reload();
  await openTab(page, 'Guides');
  await openNewGuideForm(page);
  for (const name of ['Conceição', 'Ana Lima']) {
    await getField(page, 'Patient name').fill(name);
    await tapButton(page, new RegExp(`^${name}`));
  }

  await expect(getButton(page, 'Agreement: Sanare')).toBeVisible();
  await expect(getField(page, 'Patient card number')).toHaveValue('');
});

test('typing a description offers the procedure with its last price', async ({
  page,
}) => {
  await fillNewGuide(page, '7');
  await tapButton(page, 'Add item');
  await getField(page, 'Description').fill('consu');
  await tapButton(page, /^Consulta/);

  await expect(getField(page, 'Procedure code')).toHaveValue('10101012');
  await expect(getField(page, 'Unit price')).toHaveValue('100.00');
});

test('Save and add another keeps the agreement and the doctor', async ({
  page,
}) => {
  await fillNewGuide(page, '7');
  await tapButton(page, 'Save and add another');

  await expect(getField(page, 'Patient name')).toHaveValue('');
  await expect(getButton(page, 'Agreement: Vitalis Saúde')).toBeVisible();
  await expect(getButton(page, 'Doctor: Helena Matos')).toBeVisible();
});

test('drafts are submitted together, and the one that fails says why', async ({
  page,
  clinic,
}) => {
  await clinic.createDraft();
  await clinic.createDraft();
  const emptyDraft = await clinic.createDraft({items: []});
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await tapButton(page, 'Submit 3 guides');
  await tapButton(page, 'Submit');

  await expect(
    getText(page, 'Add at least one item with a price before submitting.'),
  ).toBeVisible();
  expect(
    (await clinic.api.get('/guides', {status: 'draft'})).items,
  ).toMatchObject([{id: emptyDraft.id}]);
});
