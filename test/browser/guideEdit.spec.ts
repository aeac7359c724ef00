import {addDays, getDateInZone} from '../../domain/dates';
import {DEFAULT_ITEMS} from '../support/clinic';
import {
  addItem,
  getButton,
  getField,
  getText,
  openClinic,
  openGuide,
  openNewGuideForm,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {fillNewGuide} from './support/guideActions';

const openGuideEditor = async (page, clinic, guide) => {
  await openClinic(page, clinic);
  await openGuide(page, guide);
  await tapButton(page, 'Edit guide');
};

test('acceptance 2: a manual guide with two items is submitted', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '204872');
  await addItem(page, DEFAULT_ITEMS[0]);
  await addItem(page, DEFAULT_ITEMS[1]);
  await tapButton(page, 'Submit');

  await expect(page.getByTestId('guide-heading')).toContainText('Submitted');
  const today = getDateInZone(new Date(), clinic.organization.timeZone);
  expect((await clinic.api.get('/guides')).items).toMatchObject([
    {billedTotal: '250.00', status: 'submitted', dueDate: addDays(today, 30)},
  ]);
});

test('acceptance 10: the second device’s save is refused', async ({
  page,
  browser,
  clinic,
}) => {
  const guide = await clinic.createDraft();
  const otherDevice = await browser.newPage();
  await openGuideEditor(page, clinic, guide);
  await openGuideEditor(otherDevice, clinic, guide);

  await getField(otherDevice, 'Patient card number').fill('0064');
  await tapButton(otherDevice, 'Save draft');
  await expect(getText(otherDevice, 'Draft saved')).toBeVisible();
  await otherDevice.close();
  await getField(page, 'Patient name').fill('Ana Lima');
  await tapButton(page, 'Save draft');

  await expect(getText(page, 'Changed by another user — reload')).toBeVisible();
});

test('reloading after a conflict keeps both users’ changes', async ({
  page,
  clinic,
}) => {
  const guide = await clinic.createDraft();
  await openGuideEditor(page, clinic, guide);
  await getField(page, 'Patient name').fill('Ana Lima');
  await clinic.editGuide(guide, {patientCard: '0064', items: [guide.items[0]]});

  await tapButton(page, 'Save draft');
  await tapButton(page, 'Reload');
  await expect(getField(page, 'Patient card number')).toHaveValue('0064');
  await tapButton(page, 'Save draft');

  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect(await clinic.reloadGuide(guide)).toMatchObject({
    patientName: 'Ana Lima',
    patientCard: '0064',
    billedTotal: '200.00',
  });
});

test('a taken number is reported in the form', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '7');
  await clinic.createDraft({number: '7'});
  await tapButton(page, 'Save draft');

  await expect(
    getText(page, 'This agreement already has a guide with this number.'),
  ).toBeVisible();
});

test('a quantity above 999 is reported in the item sheet', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await openNewGuideForm(page);
  await addItem(page, {...DEFAULT_ITEMS[0], quantity: 1000});

  await expect(
    getText(page, 'Enter a whole number from 1 to 999.'),
  ).toBeVisible();
});

test('a missing doctor is added without leaving the form', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '7');
  await tapButton(page, /^Doctor/);
  await tapButton(page, 'Add doctor');
  await getField(page, 'Name').fill('Marcos Tavares');
  await getField(page, 'Registry number').fill('98710');
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Doctor: Marcos Tavares')).toBeVisible();
  await expect(getField(page, 'Patient name')).toHaveValue('André Figueiredo');
});

test('leaving a changed form asks first', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '7');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');

  await expect(getField(page, 'Guide number')).toHaveValue('7');
});

test('a failed save is visible without scrolling', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await fillNewGuide(page, '7');
  await page.setViewportSize({width: 320, height: 480});
  await tapButton(page, 'Submit');

  await expect(
    getText(
      page,
      'Items: Add at least one item with a price before submitting.',
    ),
  ).toBeInViewport();
});

test('a new guide starts with the only doctor selected', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await openNewGuideForm(page);

  await expect(getButton(page, /^Doctor/)).toContainText(clinic.doctor.name);
});
