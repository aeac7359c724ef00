import {getMemberPath, joinClinic} from '../support/members';
import {
  chooseOption,
  getButton,
  getCard,
  getField,
  getText,
  openClinic,
  openTab,
  signIn,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {openMoreRow} from './support/more';

const typeConfirmation = (page, name) =>
  getField(page, 'Type the organization’s name to confirm').fill(name);

const deleteAccount = async page => {
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete');
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
};

test('an owner changes the organization’s settings', async ({page, clinic}) => {
  await openMoreRow(page, clinic, 'Organization settings');
  await getField(page, 'Organization name').fill('Clínica Tejo');
  await getField(page, 'Tax ID (optional)').fill('501964843');
  await chooseOption(page, 'Currency', 'Euro');
  await chooseOption(page, 'Time zone', 'Lisbon');
  await tapButton(page, 'Save');

  await expect(getCard(page, 'Clínica Tejo')).toBeVisible();
  expect(await clinic.api.get('/organization')).toMatchObject({
    taxId: '501964843',
    currency: 'EUR',
    timeZone: 'Europe/Lisbon',
  });
});

test('a change by another owner shows after the next navigation', async ({
  page,
  server,
  clinic,
}) => {
  const staff = await joinClinic(server, clinic);
  await page.clock.install();
  await openClinic(page, clinic, staff.session.user);
  await expect(getText(page, 'No guides yet')).toBeVisible();

  await clinic.api.patch('/organization', {name: 'Clínica Boreal'});
  await clinic.api.patch(getMemberPath(staff), {role: 'owner'});
  await page.clock.fastForward('00:11');
  await openTab(page, 'More');

  await expect(getCard(page, 'Clínica Boreal')).toContainText(
    'You are an owner',
  );
});

test('nothing of one organization shows after switching to another', async ({
  page,
  clinic,
}) => {
  await clinic.createSubmittedGuide();
  await clinic.api.post('/organizations', {name: 'Consultório Prado'});
  await openClinic(page, clinic);
  await openTab(page, 'Guides');
  await expect(getText(page, 'Conceição Ferreira')).toBeVisible();

  await openTab(page, 'More');
  await tapButton(page, 'Switch organization');
  await tapButton(page, /^Consultório Prado/);
  await openTab(page, 'Guides');

  await expect(getText(page, 'No guides yet')).toBeVisible();
  await expect(page.getByText(/Conceição|Vitalis|250\.00/)).toHaveCount(0);
});

test('a staff member leaves the organization', async ({
  page,
  server,
  clinic,
}) => {
  const staff = await joinClinic(server, clinic);
  await openMoreRow(page, clinic, 'Organization settings', staff.session.user);
  await tapButton(page, 'Leave organization');
  await tapButton(page, 'Leave');
  await expect(getCard(page, 'New organization')).toBeVisible();
});

test('deleting an organization needs its name', async ({page, clinic}) => {
  await openMoreRow(page, clinic, 'Organization settings');
  await tapButton(page, 'Delete organization');
  await typeConfirmation(page, 'Clínica');
  await tapButton(page, 'Delete everything');
  await expect(
    getText(page, 'This is not the organization’s name.'),
  ).toBeVisible();

  await typeConfirmation(page, 'Clínica Aurora');
  await tapButton(page, 'Delete everything');
  await expect(getCard(page, 'New organization')).toBeVisible();
});

test.describe('Delete my account', () => {
  test('hands an organization over to the chosen member', async ({
    page,
    server,
    clinic,
  }) => {
    const staff = await joinClinic(server, clinic);
    await openMoreRow(page, clinic, 'Delete my account');
    await chooseOption(page, 'What happens to it', 'Hand over to Caio Ribeiro');
    await deleteAccount(page);
    expect((await staff.get('/members')).items).toMatchObject([
      {name: 'Caio Ribeiro', role: 'owner'},
    ]);
  });

  test('deletes an organization only after its name is typed', async ({
    page,
    server,
    clinic,
  }) => {
    const staff = await joinClinic(server, clinic);
    await openMoreRow(page, clinic, 'Delete my account');
    await chooseOption(page, 'What happens to it', 'Delete organization');
    await typeConfirmation(page, 'Clínica');
    await expect(getButton(page, 'Delete my account')).toBeDisabled();

    await typeConfirmation(page, 'Clínica Aurora');
    await deleteAccount(page);
    expect((await staff.get('/organizations')).items).toEqual([]);
  });

  test('works for a user without an organization', async ({page, server}) => {
    const user = await server.signIn();
    await page.goto('/');
    await signIn(page, user.session.user);
    await tapButton(page, 'Delete my account');
    await deleteAccount(page);
    await expect(user.get('/organizations')).rejects.toMatchObject({
      status: 401,
    });
  });
});

test('the chosen language outlives a restart', async ({page, clinic}) => {
  await openMoreRow(page, clinic, 'Language');
  await page.getByRole('radio', {name: 'Português (Brasil)'}).click();
  await expect(getButton(page, /^Convênios/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Painel'})).toBeVisible();
});

test.describe('on a Portuguese device', () => {
  test.use({locale: 'pt-BR'});

  test('a server error is shown in Portuguese', async ({page, clinic}) => {
    await openMoreRow(page, clinic, 'Dados da organização');
    await getField(page, 'CPF ou CNPJ (opcional)').fill('123');
    await tapButton(page, 'Salvar');
    await expect(getText(page, 'Informe um CPF ou CNPJ válido.')).toBeVisible();
  });
});
