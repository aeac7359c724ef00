import {createClinic} from '../support/clinic';
import {DEFAULT_TIME, setUpServer} from '../support/jestServer';
import {getMemberPath, inviteUser, joinClinic} from '../support/members';

const server = setUpServer();
let clinic;
let owner;
let staff;
beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.api;
  staff = await joinClinic(server, clinic);
});

const listRoles = async () =>
  (await staff.get('/members')).items.map(member => member.role);

test('staff can list the members', async () => {
  const {id, name, email} = owner.session.user;
  expect((await staff.get('/members')).items).toEqual([
    {
      orgId: clinic.organization.id,
      userId: id,
      name,
      email,
      role: 'owner',
      joinedAt: DEFAULT_TIME,
    },
    expect.objectContaining({userId: staff.session.user.id, role: 'staff'}),
  ]);
});

test.each([
  ['list invites', () => staff.get('/invites')],
  [
    'invite',
    () => staff.post('/invites', {email: 'a@example.com', role: 'staff'}),
  ],
  [
    'revoke an invite',
    async () =>
      staff.delete(`/invites/${(await inviteUser(server, clinic)).invite.id}`),
  ],
  ['change a role', () => staff.patch(getMemberPath(staff), {role: 'owner'})],
  ['remove a member', () => staff.delete(getMemberPath(owner))],
  ['change the settings', () => staff.patch('/organization', {name: 'Mine'})],
  [
    'add an owner',
    () =>
      staff.post(`/organizations/${clinic.organization.id}/owners`, {
        userId: staff.session.user.id,
      }),
  ],
  [
    'delete the organization',
    () =>
      staff.delete(`/organizations/${clinic.organization.id}`, {
        confirmName: clinic.organization.name,
      }),
  ],
])('staff cannot %s', async (_, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({
    status: 403,
    code: 'not_owner',
  });
});

test('an owner can make another member owner', async () => {
  await owner.patch(getMemberPath(staff), {role: 'owner'});
  expect(await listRoles()).toEqual(['owner', 'owner']);
});

test.each([
  ['become staff', () => owner.patch(getMemberPath(owner), {role: 'staff'})],
  ['be removed', () => owner.delete(getMemberPath(owner))],
  ['leave', () => owner.post('/organization/leave')],
])('the only owner cannot %s', async (_, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({
    status: 409,
    code: 'last_owner',
  });
  expect(await listRoles()).toEqual(['owner', 'staff']);
});

test('one owner remains when two demote each other concurrently', async () => {
  await owner.patch(getMemberPath(staff), {role: 'owner'});
  await Promise.allSettled([
    owner.patch(getMemberPath(staff), {role: 'staff'}),
    staff.patch(getMemberPath(owner), {role: 'staff'}),
  ]);
  expect((await listRoles()).sort()).toEqual(['owner', 'staff']);
});

test.each([
  ['is removed', () => owner.delete(getMemberPath(staff))],
  ['leaves', () => staff.post('/organization/leave')],
])('a member who %s loses access at once', async (_, endMembership) => {
  await endMembership();
  await expect(staff.get('/guides')).rejects.toMatchObject({
    status: 403,
    code: 'not_member',
  });
});

test('a user outside the organization cannot be given a role', async () => {
  await expect(
    owner.patch(getMemberPath(await server.signIn()), {role: 'owner'}),
  ).rejects.toMatchObject({status: 404});
});
