import {readFileSync} from 'node:fs';
import {runStatement} from '../support/statements';
import {
  getButton,
  getCard,
  getField,
  getText,
  openClinic,
  openGuide,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

const createRejectedGuide = async (clinic, fields = {}) =>
  clinic.addRejection(
    await clinic.recordPayment(await clinic.createSubmittedGuide(), '170.00'),
    '80.00',
    fields,
  );

const createDisputedGuide = async clinic =>
  clinic.fileDispute(await createRejectedGuide(clinic), '80.00');

const showGuide = async (page, clinic, guide) => {
  await openClinic(page, clinic);
  await openGuide(page, guide);
};

const fileDispute = async (page, claimedAmount) => {
  await tapButton(page, 'Dispute');
  await getField(page, 'Claimed amount').fill(claimedAmount);
  await getField(page, 'Argument').fill('The contract allows this price.');
  await tapButton(page, 'File dispute');
};

const markWon = async (page, recoveredAmount) => {
  await tapButton(page, 'Won');
  await getField(page, 'Recovered amount').fill(recoveredAmount);
  await tapButton(page, 'Save');
};

const tapAndConfirm = async (page, name) => {
  await tapButton(page, name);
  await tapButton(page.getByRole('alertdialog'), name);
};

const getHeading = page => page.getByTestId('guide-heading');

test('acceptance 5: a dispute of 80 won with 50 leaves a net loss of 30', async ({
  page,
  clinic,
}) => {
  await showGuide(page, clinic, await createRejectedGuide(clinic));
  await fileDispute(page, '80');
  await expect(getHeading(page)).toContainText('Disputed');
  await markWon(page, '50');

  await expect(getCard(page, 'Rejections')).toContainText('Dispute won');
  await expect(page.getByTestId('guide-summary')).toContainText(
    /Net loss\s*R\$\s30\.00/,
  );
  await expect(getHeading(page)).toContainText('Closed');
});

test('50 won in a dispute and paid in a later statement counts once in Received', async ({
  page,
  clinic,
}) => {
  const guide = await createDisputedGuide(clinic);
  const summary = page.getByTestId('guide-summary');
  await showGuide(page, clinic, guide);
  await markWon(page, '50');
  await expect(summary).toContainText(/Won, not yet paid\s*R\$\s50\.00/);
  await tapButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(page.getByTestId('figure-received')).toContainText('R$ 170.00');

  const batch = await runStatement(
    clinic,
    `Guia;Valor pago\n${guide.number};50,00\n`,
  );
  await clinic.api.post(`/imports/${batch.id}/apply`, {});
  await page.reload();

  await expect(page.getByTestId('figure-received')).toContainText('R$ 220.00');
  await openGuide(page, guide);
  await expect(summary).toContainText(
    /Recovered\s*R\$\s50\.00\s*Net loss\s*R\$\s30\.00/,
  );
});

test('a claim above the rejection is reported under its field', async ({
  page,
  clinic,
}) => {
  await showGuide(page, clinic, await createRejectedGuide(clinic));
  await fileDispute(page, '80.01');
  await expect(getText(page, 'You can claim at most R$ 80.00.')).toBeVisible();
});

test('a recovery above the claim is reported under its field', async ({
  page,
  clinic,
}) => {
  await showGuide(page, clinic, await createDisputedGuide(clinic));
  await markWon(page, '80.01');
  await expect(
    getText(page, 'The recovered amount cannot exceed the R$ 80.00 claimed.'),
  ).toBeVisible();
});

test('a missed deadline warns and does not block', async ({page, clinic}) => {
  await showGuide(
    page,
    clinic,
    await createRejectedGuide(clinic, {rejectedOn: '2025-02-01'}),
  );
  await expect(getText(page, 'Deadline passed')).toBeVisible();
  await fileDispute(page, '80');
  await expect(getHeading(page)).toContainText('Disputed');
});

test('accepting the loss closes the guide', async ({page, clinic}) => {
  await showGuide(page, clinic, await createRejectedGuide(clinic));
  await tapAndConfirm(page, 'Accept loss');
  await expect(getHeading(page)).toContainText('Closed');
});

test('a lost dispute is reopened and then withdrawn', async ({
  page,
  clinic,
}) => {
  await showGuide(page, clinic, await createDisputedGuide(clinic));
  await tapButton(page, 'Lost');
  await tapButton(page, 'Mark as lost');
  await tapAndConfirm(page, 'Reopen');
  await tapAndConfirm(page, 'Withdraw');

  await expect(getButton(page, 'Accept loss')).toBeVisible();
  await expect(getCard(page, 'Timeline')).toContainText(
    /Dispute lost.*Dispute reopened.*Dispute withdrawn/,
  );
});

test('a dispute is shared as text for the payer', async ({page, clinic}) => {
  const guide = await createDisputedGuide(clinic);
  await showGuide(page, clinic, guide);
  await tapButton(page, 'View and share');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share text');

  const text = readFileSync(await (await download).path(), 'utf8');
  expect(text).toContain(`Guide number: ${guide.number}`);
  expect(text).toMatch(
    /Claimed amount: R\$\s80\.00\n\nThe contract allows this price\.$/,
  );
});

test('a voided payment stays in the history with its reason and author', async ({
  page,
  clinic,
}) => {
  await showGuide(
    page,
    clinic,
    await clinic.recordPayment(await clinic.createSubmittedGuide(), '250.00'),
  );
  await tapButton(page, /Entered manually/);
  await tapButton(page, 'Void payment');
  await getField(page, 'Reason').fill('Wrong guide');
  await tapButton(page, 'Void payment');

  await expect(getHeading(page)).toContainText('Submitted');
  await expect(getCard(page, 'Payments')).toContainText('Voided: Wrong guide');
  await expect(getCard(page, 'Timeline')).toContainText(
    `Wrong guide${clinic.api.session.user.name}`,
  );
});

test('a submitted guide without money returns to draft', async ({
  page,
  clinic,
}) => {
  await showGuide(page, clinic, await clinic.createSubmittedGuide());
  await tapButton(page, 'More actions');
  await tapAndConfirm(page, /^Return to draft/);
  await expect(getHeading(page)).toContainText('Draft');
});
