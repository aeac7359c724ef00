import {randomUUID} from 'node:crypto';
import {getRateLimits} from '../../server/src/http/rateLimits';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {
  findMail,
  getMemberPath,
  inviteUser,
  readInviteCode,
} from '../support/members';

const INVITE_RATE_LIMIT = 5;

const server = setUpServer({
  environment: {LOG_LEVEL: 'silent'},
  overrides: {rateLimits: {...getRateLimits(1000), invites: INVITE_RATE_LIMIT}},
});
let clinic;
beforeEach(async () => {
  clinic = await createClinic(server);
});

const acceptInvite = ({user, code}) => user.post('/invites/accept', {code});
const sendInvite = (email, fields = {}) =>
  clinic.api.post('/invites', {email, role: 'staff', ...fields});
const listPendingInvites = async () =>
  (await clinic.api.get('/invites', {status: 'pending'})).items;
const buildCodeError = code => ({status: 422, fields: {code: {code}}});

describe('sending an invite', () => {
  test('mails a code of 12 letters and digits', async () => {
    const {code} = await inviteUser(server, clinic);
    expect(code).toMatch(/^[A-Z0-9]{12}$/);
  });

  test('keeps the code out of the API and the database', async () => {
    const {invite, code} = await inviteUser(server, clinic);
    const rows = server.dependencies.database.runRead(db =>
      db.getRows('SELECT * FROM invites'),
    );
    expect(
      JSON.stringify([invite, await listPendingInvites(), rows]),
    ).not.toContain(code);
  });

  test('writes the mail in the requested language', async () => {
    const {email, code} = await inviteUser(server, clinic, {language: 'pt-BR'});
    expect(findMail(server, email)).toMatchObject({
      subject: 'Participe de Clínica Aurora no Guiara',
      text: expect.stringContaining(`\nCódigo: ${code}\n`),
    });
  });

  test('keeps a name with line breaks on one line', async () => {
    await clinic.api.patch('/organization', {name: 'A\r\nCode: WRONG\r\nB'});
    const {email} = await inviteUser(server, clinic);
    expect(findMail(server, email).text).toContain('join A Code: WRONG B on');
  });

  test.each([
    'ana',
    'ana@example',
    'ana@example.com, caio@example.com',
    'Ana <ana@example.com>',
  ])('refuses the address %s', async email => {
    await expect(sendInvite(email)).rejects.toMatchObject({
      fields: {email: {code: 'invalid_email'}},
    });
  });

  test('refuses the address of a member, in any case', async () => {
    await expect(
      sendInvite(clinic.api.session.user.email.toUpperCase()),
    ).rejects.toMatchObject({status: 409, code: 'already_member'});
  });

  test('sends no second mail for a repeated id', async () => {
    const {email, invite} = await inviteUser(server, clinic, {
      id: randomUUID(),
    });
    expect(await sendInvite(email, {id: invite.id})).toEqual(invite);
    expect(server.mails.filter(mail => mail.to === email)).toHaveLength(1);
  });

  test('replaces the pending invite of the same address', async () => {
    const first = await inviteUser(server, clinic);
    const second = await sendInvite(first.email);
    expect(await listPendingInvites()).toEqual([second]);
    await expect(acceptInvite(first)).rejects.toMatchObject(
      buildCodeError('invite_revoked'),
    );
  });

  test('reports a mail failure and keeps the earlier invite', async () => {
    const {email, invite} = await inviteUser(server, clinic);
    jest
      .spyOn(server.dependencies.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('Connection refused'));
    await expect(sendInvite(email)).rejects.toMatchObject({
      status: 502,
      code: 'mail_failed',
    });
    expect(await listPendingInvites()).toEqual([invite]);
  });

  test('is rate-limited', async () => {
    for (let index = 0; index < INVITE_RATE_LIMIT; index++) {
      await sendInvite('ana@example.com');
    }
    await expect(sendInvite('ana@example.com')).rejects.toMatchObject({
      status: 429,
    });
  });
});

describe('accepting an invite', () => {
  const acceptInviteAt = async (time, {email, code}) => {
    server.setTime(time);
    return acceptInvite({user: await server.signIn({email}), code});
  };

  test.each(['owner', 'staff'])('adds the user as %s', async role => {
    expect(
      await acceptInvite(await inviteUser(server, clinic, {role})),
    ).toEqual({...clinic.organization, role});
  });

  test('ignores the case and spacing of the code', async () => {
    const {user, code} = await inviteUser(server, clinic);
    const typedCode = ` ${code.slice(0, 6)} ${code.slice(6)}`.toLowerCase();
    expect(await acceptInvite({user, code: typedCode})).toMatchObject({
      role: 'staff',
    });
  });

  test('works with the code of a resent invite', async () => {
    const {user, email} = await inviteUser(server, clinic);
    await sendInvite(email);
    expect(
      await acceptInvite({user, code: readInviteCode(server, email)}),
    ).toMatchObject({role: 'staff'});
  });

  test('works until 7 days have passed', async () => {
    const invitation = await inviteUser(server, clinic);
    expect(
      await acceptInviteAt('2026-10-22T14:59:59.000Z', invitation),
    ).toMatchObject({role: 'staff'});
  });

  test('refuses an expired code', async () => {
    const invitation = await inviteUser(server, clinic);
    await expect(
      acceptInviteAt('2026-10-22T15:00:00.000Z', invitation),
    ).rejects.toMatchObject(buildCodeError('invite_expired'));
  });

  test('refuses a revoked code', async () => {
    const invitation = await inviteUser(server, clinic);
    await clinic.api.delete(`/invites/${invitation.invite.id}`);
    await expect(acceptInvite(invitation)).rejects.toMatchObject(
      buildCodeError('invite_revoked'),
    );
  });

  test('refuses the used code of a removed member', async () => {
    const invitation = await inviteUser(server, clinic);
    await acceptInvite(invitation);
    await clinic.api.delete(getMemberPath(invitation.user));
    await expect(acceptInvite(invitation)).rejects.toMatchObject(
      buildCodeError('invite_used'),
    );
  });

  test('refuses another address and leaves the invite pending', async () => {
    const {invite, code} = await inviteUser(server, clinic);
    await expect(
      acceptInvite({user: await server.signIn(), code}),
    ).rejects.toMatchObject(buildCodeError('invite_wrong_address'));
    expect(await listPendingInvites()).toEqual([invite]);
  });

  test('is rate-limited after repeated wrong codes', async () => {
    const {user, code} = await inviteUser(server, clinic);
    for (let index = 0; index < INVITE_RATE_LIMIT; index++) {
      await expect(
        acceptInvite({user, code: 'AAAAAAAAAAAA'}),
      ).rejects.toMatchObject(buildCodeError('invite_unknown'));
    }
    await expect(acceptInvite({user, code})).rejects.toMatchObject({
      status: 429,
    });
  });
});

test('the owner of another organization cannot revoke an invite', async () => {
  const {invite} = await inviteUser(server, clinic);
  const otherClinic = await createClinic(server);
  await expect(
    otherClinic.api.delete(`/invites/${invite.id}`),
  ).rejects.toMatchObject({status: 404});
});
