import {randomUUID} from 'node:crypto';
import {
  getButton,
  getField,
  getText,
  openClinic,
  openTab,
  signIn,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new user creates an organization and sees an empty dashboard', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page, {
    email: `${randomUUID()}@example.com`,
    name: 'Nina Prado',
  });
  await expect(
    page.getByRole('heading', {name: 'Create organization'}),
  ).toBeVisible();

  await getField(page, 'Organization name').fill('Consultório Prado');
  await tapButton(page, 'Create organization');

  await expect(getText(page, 'No guides yet')).toBeVisible();
});

test('a doctor in use can be deactivated but not deleted', async ({
  page,
  clinic,
}) => {
  await clinic.createDraft();
  await openClinic(page, clinic);
  await openTab(page, 'More');
  await tapButton(page, /^Doctors/);
  await tapButton(page, /^Helena Matos/);

  await page.getByRole('checkbox', {name: 'Active'}).click();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await tapButton(page, 'Save');

  await expect(getText(page, 'Inactive')).toBeVisible();
});
