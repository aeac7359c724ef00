import {
  getField,
  getText,
  openClinic,
  openGuide,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {dropNextResponse} from './support/guideActions';

const returnToDashboard = async page => {
  await tapButton(page, 'Back');
  await openTab(page, 'Dashboard');
};

test.beforeEach(async ({page, clinic}) => {
  const guide = await clinic.createSubmittedGuide();
  await openClinic(page, clinic);
  await openGuide(page, guide);
});

test('acceptance 3: a full payment marks the guide paid and raises Received', async ({
  page,
}) => {
  await tapButton(page, 'Record payment');
  await getField(page, 'Amount').fill('250');
  await tapButton(page, 'Record payment');
  await expect(page.getByTestId('guide-heading')).toContainText('Paid');

  await returnToDashboard(page);
  await expect(page.getByTestId('figure-received')).toContainText('R$ 250.00');
});

test('acceptance 4: a rejection is limited to the open amount and sets the rate', async ({
  page,
}) => {
  await tapButton(page, 'Add rejection');
  await getField(page, 'Reason').fill('Price above the contract');
  await getField(page, 'Amount').fill('300');
  await tapButton(page, 'Add rejection');
  await expect(
    getText(page, 'A rejection cannot exceed the R$ 250.00 still open.'),
  ).toBeVisible();

  await getField(page, 'Amount').fill('80,00');
  await tapButton(page, 'Add rejection');
  await returnToDashboard(page);
  await expect(page.getByTestId('figure-rejected')).toContainText('32%');
});

test('an overpayment is recorded after confirmation', async ({page}) => {
  await tapButton(page, 'Record payment');
  await getField(page, 'Amount').fill('260');
  await tapButton(page, 'Record payment');
  await tapButton(page, 'Record anyway');

  await expect(page.getByTestId('guide-heading')).toContainText('Paid');
});

test('an amount edited after a lost response is not reported as saved', async ({
  page,
}) => {
  await dropNextResponse(page, '**/api/guides/*/payments');
  await tapButton(page, 'Record payment');
  await getField(page, 'Amount').fill('100');
  await tapButton(page, 'Record payment');
  await expect(getText(page, /^This needs a connection/)).toBeVisible();

  await getField(page, 'Amount').fill('170');
  await tapButton(page, 'Record payment');

  await expect(getText(page, /^Your first attempt was saved/)).toBeVisible();
});

test('the list shows another user’s payment when it comes back into view', async ({
  page,
  clinic,
}) => {
  const [guide] = (await clinic.api.get('/guides')).items;
  await clinic.recordPayment(guide, '250.00');
  await tapButton(page, 'Back');

  await expect(getText(page, 'Paid')).toBeVisible();
});
