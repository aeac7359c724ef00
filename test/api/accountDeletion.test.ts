import {createClient} from '../support/client';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {joinClinic} from '../support/members';
import {readAllTables} from '../support/storedData';

const server = setUpServer();
let clinic;
let owner;
let staff;
beforeEach(async () => {
  clinic = await createClinic(server);
  owner = clinic.api;
  staff = await joinClinic(server, clinic);
});

test('the only owner of an organization cannot delete the account', async () => {
  await expect(owner.delete('/me')).rejects.toMatchObject({
    status: 409,
    code: 'sole_owner',
    params: {name: clinic.organization.name},
  });
});

test('solely owned organizations are listed with their other members', async () => {
  expect(
    (await owner.get('/me/solely-owned-organizations')).items,
  ).toMatchObject([
    {
      id: clinic.organization.id,
      otherMembers: [{userId: staff.session.user.id}],
    },
  ]);
});

test('an owner can delete the account after a hand-over', async () => {
  const userId = staff.session.user.id;
  await owner.post(`/organizations/${clinic.organization.id}/owners`, {userId});
  await owner.delete('/me');
  expect((await staff.get('/members')).items).toMatchObject([
    {userId, role: 'owner'},
  ]);
});

test('deleting an account ends its sessions on every device', async () => {
  const otherDevice = await server.signIn(staff.session.user);
  await staff.delete('/me');
  await expect(otherDevice.get('/organizations')).rejects.toMatchObject({
    status: 401,
  });
  await expect(
    createClient(server.url).post('/auth/refresh', otherDevice.session),
  ).rejects.toMatchObject({status: 401});
});

test('no table keeps the address or the Google id of a deleted account', async () => {
  await staff.delete('/me');
  const storedText = JSON.stringify(readAllTables(server));
  expect(storedText).not.toContain(staff.session.user.email);
  expect(storedText).not.toContain(staff.session.user.id);
});

test('records written by a deleted account remain', async () => {
  const guide = await staff.post('/guides', clinic.buildGuide());
  await staff.delete('/me');
  expect((await clinic.reloadGuide(guide)).timeline).toMatchObject([
    {authorName: 'Caio Ribeiro'},
  ]);
});

test('signing in after a deletion starts an empty account', async () => {
  await staff.delete('/me');
  const user = await server.signIn(staff.session.user);
  expect((await user.get('/organizations')).items).toEqual([]);
});
