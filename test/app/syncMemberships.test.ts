import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {preferencesSlice} from '../../src/shared/redux/preferencesSlice';
import {
  membershipEnded,
  organizationSelected,
  selectOrganization,
  sessionSlice,
  signedIn,
} from '../../src/shared/redux/sessionSlice';
import {syncMemberships} from '../../src/shared/redux/syncMemberships';

const AURORA = {id: 'aurora', name: 'Aurora', role: 'staff'};
const BOREAL = {id: 'boreal', name: 'Boreal', role: 'staff'};

const recordEndedIds = (ids = [], action) =>
  membershipEnded.match(action) ? [...ids, action.payload] : ids;

let store;
const receiveList = data =>
  store.dispatch(syncMemberships(Promise.resolve({data})));

beforeEach(async () => {
  store = configureStore({
    reducer: combineSlices(sessionSlice, preferencesSlice, {
      endedIds: recordEndedIds,
    }),
  });
  store.dispatch(signedIn({id: 'ana'}));
  store.dispatch(organizationSelected(AURORA));
  await receiveList([AURORA, BOREAL]);
});

test('the selected organization takes the listed name and role', async () => {
  const changed = {...AURORA, name: 'Aurora Sul', role: 'owner'};
  await receiveList([changed, BOREAL]);
  expect(selectOrganization(store.getState())).toEqual(changed);
});

test.each([
  ['the selected', [BOREAL], AURORA.id],
  ['an unselected', [AURORA], BOREAL.id],
])(
  'the membership of %s organization ends when it leaves the list',
  async (_, list, expectedId) => {
    await receiveList(list);
    expect(store.getState().endedIds).toEqual([expectedId]);
  },
);

test('a failed request ends no membership', async () => {
  await store.dispatch(syncMemberships(Promise.reject(new Error('Offline'))));
  expect(store.getState().endedIds).toEqual([]);
});

test('a list requested before joining does not end the new membership', async () => {
  const pendingSync = receiveList([AURORA, BOREAL]);
  store.dispatch(organizationSelected({id: 'joined'}));
  await pendingSync;
  expect(store.getState().endedIds).toEqual([]);
});

test('another user’s list ends no membership', async () => {
  store.dispatch(signedIn({id: 'caio'}));
  await receiveList([]);
  expect(store.getState().endedIds).toEqual([]);
});
