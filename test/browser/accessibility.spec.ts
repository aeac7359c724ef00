import {AxeBuilder} from '@axe-core/playwright';
import {
  buildStatement,
  createSampleGuides,
  getFixturePath,
  runStatement,
} from '../support/statements';
import {
  chooseFile,
  getField,
  getText,
  openClinic,
  openGuide,
  openNewGuideForm,
  openTab,
  signIn,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {addNote} from './support/guideActions';

const FAILING_IMPACTS = ['serious', 'critical'];

// Each test runs axe several times, and a run takes seconds.
test.slow();

/** Waits for `readyText` and for the end of any fade, then runs axe on the page. */
const expectAccessible = async (page, readyText) => {
  await getText(page, readyText).first().waitFor();
  for (const dialog of await page.getByRole('alertdialog').all()) {
    await expect(dialog).toHaveCSS('opacity', '1');
  }
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  const failures = violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(failures, `axe violations at "${readyText}"`).toEqual([]);
};

/** Opens a sheet or screen with the button `name`, checks it and leaves it with `exitName`. */
const expectTargetAccessible = async (
  page,
  name,
  readyText,
  exitName = 'Close',
) => {
  await tapButton(page, name);
  await expectAccessible(page, readyText);
  await tapButton(page, exitName);
};

test('sign-in and the first screens are accessible', async ({page}) => {
  await page.goto('/');
  await expectAccessible(page, 'Continue with Google');
  await signIn(page, {email: 'accessibility@example.com', name: 'Nina Prado'});
  await expectAccessible(page, 'Organization name');
  await expectTargetAccessible(page, /^Join with a code/, 'Invite code');
  await getField(page, 'Organization name').fill('Consultório Prado');
  await tapButton(page, 'Create organization');
  await expectAccessible(page, 'No guides yet');
});

test('the dashboard, its lists and the reports are accessible', async ({
  page,
  sampleClinic,
}) => {
  await openClinic(page, sampleClinic);
  await expectAccessible(page, 'Needs attention');
  await expectTargetAccessible(page, /^[A-Z][a-z]+ \d{4}$/, 'Custom range');
  await expectTargetAccessible(page, 'All companies', 'Horizonte Ltda');
  await expectTargetAccessible(
    page,
    /^Received in/,
    /^(\d+ payments?|No payments found)$/,
    'Back',
  );
  await expectTargetAccessible(
    page,
    /^Rejections to dispute/,
    /^R\$.* rejected$/,
    'Back',
  );
  await expectTargetAccessible(
    page,
    /^Sanare.*Pays in/,
    'How this payer pays',
    'Back',
  );
  await openTab(page, 'Guides');
  await expectAccessible(page, /billed$/);
  await openTab(page, 'Reports');
  await expectAccessible(page, /^(Export|Nothing in this period)$/);
});

test('the guide form and its sheets are accessible', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await openNewGuideForm(page);
  await tapButton(page, 'Submit');
  await expectAccessible(page, 'Required');
  await expectTargetAccessible(page, /^Service date/, 'Sun');
  await expectTargetAccessible(page, /^Agreement/, 'Add agreement');
  await expectTargetAccessible(page, 'Add item', 'Unit price');
});

test('a guide, its sheets and its notes are accessible', async ({
  page,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide();
  const disputedGuide = await clinic.fileDispute(
    await clinic.addRejection(guide, '80.00'),
    '80.00',
  );
  await clinic.addRejection(disputedGuide, '20.00');
  await openClinic(page, clinic);
  await openGuide(page, guide);
  await expectAccessible(page, 'Timeline');
  await expectTargetAccessible(page, 'Record payment', 'Payment date');
  await expectTargetAccessible(page, 'Add rejection', 'Rejection date');
  await expectTargetAccessible(page, 'Dispute', 'Argument');
  await expectTargetAccessible(page, 'Partially won', 'Recovered amount');
  await expectTargetAccessible(page, 'Lost', 'Mark as lost', 'Cancel');
  await addNote(page, 'Called the payer.');
  await expectAccessible(page, 'Called the payer.');
});

test('the camera and the photo viewer are accessible', async ({
  page,
  context,
  clinic,
}) => {
  await context.grantPermissions(['camera']);
  await page.route('**/attachments/*/extract', route =>
    route.fulfill({status: 503}),
  );
  await openClinic(page, clinic);
  await tapButton(page, 'Add guide');
  await expectAccessible(page, 'Photograph');
  await expectTargetAccessible(
    page,
    /^Photograph/,
    /^Lay the guide flat/,
    'Take photo',
  );
  await expectTargetAccessible(page, 'View photo', 'Rotate');
});

test('the steps of Check are accessible', async ({page, clinic}) => {
  await createSampleGuides(clinic);
  await openClinic(page, clinic);
  await openTab(page, 'Check');
  await tapButton(page, 'Check a statement');
  await expectAccessible(page, 'Who sent the statement?');
  await chooseFile(page, 'Choose CSV file', getFixturePath('holds.csv'));
  await expectAccessible(page, 'First 5 rows, as read');
  await tapButton(page, 'Run');
  await expectAccessible(page, 'Look at these first');
  await expectTargetAccessible(page, /^Amount differs/, /^Pays /, 'Back');
});

test('the statement list and the link sheet are accessible', async ({
  page,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide();
  await runStatement(clinic, buildStatement('55;90,00;0'));
  await openClinic(page, clinic);
  await openTab(page, 'Check');
  await expectAccessible(page, 'Not applied');
  await tapButton(page, /statement.csv/);
  await expectTargetAccessible(page, 'Find guide', guide.patientName);
});

test('More and its screens are accessible', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await openTab(page, 'More');
  await expectAccessible(page, 'Sign out');
  await expectTargetAccessible(
    page,
    'Organization settings',
    'Time zone',
    'Back',
  );
  await expectTargetAccessible(page, 'Switch organization', 'Current', 'Back');
  await expectTargetAccessible(
    page,
    'Delete my account',
    /^You are its only/,
    'Back',
  );
  await tapButton(page, /^Doctors/);
  await expectAccessible(page, clinic.doctor.registryNumber);
  await expectTargetAccessible(page, 'Add doctor', 'Registry number');
  await tapButton(page, 'Back');
  await tapButton(page, 'Members');
  await expectAccessible(page, '1 member');
  await expectTargetAccessible(page, 'Invite member', 'Send invite');
});
