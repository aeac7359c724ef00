import {randomUUID} from 'node:crypto';
import {
  findMail,
  getMemberPath,
  inviteUser,
  joinClinic,
  readInviteCode,
} from '../support/members';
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
import {openMoreRow} from './support/more';

const sendInvite = async (page, email) => {
  await tapButton(page, /^(Invite member|Convidar membro)$/);
  await getField(page, 'E-mail').fill(email);
  await tapButton(page, /^(Send invite|Enviar convite)$/);
  await expect(getText(page, email)).toBeVisible();
};

const joinWithCode = async (page, email, code) => {
  await signIn(page, {email, name: 'Nina Prado'});
  await tapButton(page, /^Join with a code/);
  await getField(page, 'Invite code').fill(code);
  await tapButton(page, 'Join');
};

const confirmDialog = (page, label) =>
  tapButton(page.getByRole('alertdialog'), label);

test('acceptance 12: staff see the members without invite or remove controls', async ({
  page,
  server,
  clinic,
}) => {
  const staff = await joinClinic(server, clinic);
  await inviteUser(server, clinic);
  await openMoreRow(page, clinic, 'Members', staff.session.user);

  await expect(getText(page, 'Ana Souza')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});

test('an invited user joins with the code from the mail', async ({
  page,
  server,
  clinic,
}) => {
  const email = `${randomUUID()}@example.com`;
  await clinic.createDraft();
  await openMoreRow(page, clinic, 'Members');
  await sendInvite(page, email);
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await joinWithCode(page, email, readInviteCode(server, email));

  await openTab(page, 'Guides');
  await expect(getText(page, 'Conceição Ferreira')).toBeVisible();
});

test.describe('Join with a code refuses', () => {
  let invitation;
  test.beforeEach(async ({page, server, clinic}) => {
    invitation = await inviteUser(server, clinic);
    await page.goto('/');
  });

  test('an expired code', async ({page, server}) => {
    await server.dependencies.database.runWrite(db =>
      db.runStatement(
        "UPDATE invites SET expiresAt = '2020-01-01T00:00:00.000Z' WHERE uuid = @id",
        invitation.invite,
      ),
    );
    await joinWithCode(page, invitation.email, invitation.code);
    await expect(getText(page, /^This code has expired/)).toBeVisible();
  });

  test('a revoked code', async ({page, clinic}) => {
    await clinic.api.delete(`/invites/${invitation.invite.id}`);
    await joinWithCode(page, invitation.email, invitation.code);
    await expect(getText(page, /^This invite was revoked/)).toBeVisible();
  });

  test('a used code', async ({page}) => {
    await invitation.user.post('/invites/accept', {code: invitation.code});
    await joinWithCode(page, invitation.email, invitation.code);
    await expect(
      getText(page, /^This code has already been used/),
    ).toBeVisible();
  });

  test('a code sent to another address', async ({page}) => {
    await joinWithCode(page, `${randomUUID()}@example.com`, invitation.code);
    await expect(
      getText(page, /^This code was sent to another address/),
    ).toBeVisible();
  });
});

test('resending an invite mails a new code', async ({page, server, clinic}) => {
  const {email, code} = await inviteUser(server, clinic);
  await openMoreRow(page, clinic, 'Members');
  await tapButton(page, new RegExp(email));
  await tapButton(page, /^Resend invite/);
  await expect(getText(page, `Invite sent to ${email}`)).toBeVisible();
  expect(readInviteCode(server, email)).not.toBe(code);
});

test('a revoked invite leaves the list', async ({page, server, clinic}) => {
  const {email} = await inviteUser(server, clinic);
  await openMoreRow(page, clinic, 'Members');
  await tapButton(page, new RegExp(email));
  await tapButton(page, 'Revoke invite');
  await confirmDialog(page, 'Revoke invite');
  await expect(page.getByText('Pending invites')).toHaveCount(0);
});

test('an owner makes another member owner', async ({page, server, clinic}) => {
  await joinClinic(server, clinic);
  await openMoreRow(page, clinic, 'Members');
  await tapButton(page, /^Caio Ribeiro/);
  await tapButton(page, 'Make owner');
  await confirmDialog(page, 'Make owner');
  await expect(getButton(page, /^Caio Ribeiro/)).toContainText('Owner');
});

test('an owner removes a member', async ({page, server, clinic}) => {
  await joinClinic(server, clinic);
  await openMoreRow(page, clinic, 'Members');
  await tapButton(page, /^Caio Ribeiro/);
  await tapButton(page, 'Remove member');
  await confirmDialog(page, 'Remove');
  await expect(getText(page, '1 member')).toBeVisible();
});

test('a removed member’s device drops the organization’s data', async ({
  page,
  server,
  clinic,
}) => {
  const staff = await joinClinic(server, clinic);
  await clinic.createDraft();
  await openClinic(page, clinic, staff.session.user);
  await openTab(page, 'Guides');
  await expect(getText(page, 'Conceição Ferreira')).toBeVisible();
  const readStorage = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(readStorage).toContain('Conceição');

  await clinic.api.delete(getMemberPath(staff));
  await openTab(page, 'Reports');

  await expect(
    getText(page, 'You no longer have access to Clínica Aurora'),
  ).toBeVisible();
  await expect(page.getByText('Conceição Ferreira')).toHaveCount(0);
  await expect.poll(readStorage).not.toContain('Conceição');
});

test.describe('on a Portuguese device', () => {
  test.use({locale: 'pt-BR'});

  test('the invite is mailed in Portuguese', async ({page, server, clinic}) => {
    const email = `${randomUUID()}@example.com`;
    await openMoreRow(page, clinic, 'Membros');
    await sendInvite(page, email);
    expect(findMail(server, email).text).toMatch(/^Código: \w{12}$/m);
  });
});
