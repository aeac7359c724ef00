import {AppError} from '../../domain/errors';
import {api} from '../../src/network/api';
import {guidesApi} from '../../src/network/guidesApi';
import {
  cacheSlice,
  MAX_CACHE_SIZE,
  resultCached,
} from '../../src/shared/redux/cacheSlice';
import {selectIsOffline} from '../../src/shared/redux/connectionSlice';
import {saveOrQueueDraft} from '../../src/shared/redux/guideThunks';
import {
  entryDiscarded,
  entryQueued,
  selectQueue,
} from '../../src/shared/redux/queueSlice';
import {
  membershipEnded,
  organizationSelected,
  sessionExpired,
  signedIn,
  signedOut,
} from '../../src/shared/redux/sessionSlice';
import {createAppStore} from '../../src/shared/redux/store';
import storedItems from '../fixtures/releases/1.0.0/device-storage.json';
import {installFakeApi} from '../support/fakeApi';
import {createFakeServices} from '../support/fakeServices';

// Release 1.0.0 wrote this storage. Its queue holds a refused draft, a new draft, a note on that draft
// and an edit of a saved draft.
const parseStoredValue = (key, name) =>
  JSON.parse(JSON.parse(storedItems[`persist:${key}`])[name]);
const {user, organization} = parseStoredValue('settings', 'session');
const [refusedDraft, newDraft, note, editedDraft] = parseStoredValue(
  'queue',
  'entries',
);

const NOTE_ROUTE = `POST /guides/${newDraft.id}/notes`;
const EDIT_ROUTE = `PUT /guides/${editedDraft.id}`;
const echoBody = ({body}) => body;
const refuseWith = code => () => {
  throw new AppError(code);
};
const SERVER_HANDLERS = {
  'GET /health': () => ({}),
  'GET /guides/1': () => ({id: '1', patientName: 'Cached Patient'}),
  'POST /guides': echoBody,
  [NOTE_ROUTE]: echoBody,
  [EDIT_ROUTE]: ({body}) => ({...body, id: editedDraft.id}),
};

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(60_000);

/** Starts the store on the release's storage, with the server unreachable until `startServer`. */
const startApp = async () => {
  const handlers = {};
  const requests = installFakeApi(handlers);
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedItems)) {
    services.storage.items.set(key, value);
  }
  const {store} = createAppStore(services);
  await advanceOneMinute();
  requests.length = 0;
  return {
    store,
    getQueue: () => selectQueue(store.getState()),
    getWrites: () => requests.filter(({route}) => !route.startsWith('GET')),
    readStorage: () => [...services.storage.items.values()].join(),
    startServer: (overrides = {}) => {
      Object.assign(handlers, SERVER_HANDLERS, overrides);
      return advanceOneMinute();
    },
    fetchGuide: () =>
      store.dispatch(
        guidesApi.endpoints.getGuide.initiate('1', {subscribe: false}),
      ),
  };
};

let app;
beforeEach(async () => {
  jest.clearAllTimers();
  app = await startApp();
});

describe('the queue', () => {
  test('of release 1.0.0 replays in order, without its refused draft', async () => {
    await app.startServer();
    expect(app.getWrites()).toMatchObject([
      {
        route: 'POST /guides',
        body: {
          id: newDraft.id,
          number: '990002',
          patientName: 'Ana Lima',
          items: [{unitPrice: '180.50'}],
        },
      },
      {route: NOTE_ROUTE, body: {id: note.id, text: 'Authorized by phone.'}},
      {route: EDIT_ROUTE, body: {version: 1, patientCard: '0064 8812'}},
    ]);
    expect(app.getQueue()).toMatchObject([
      {id: refusedDraft.id, error: {code: 'number_taken'}},
    ]);
  });

  test('holds a note back while its draft is refused', async () => {
    await app.startServer({'POST /guides': refuseWith('number_taken')});
    expect(app.getWrites().map(({route}) => route)).toEqual([
      'POST /guides',
      EDIT_ROUTE,
    ]);
  });

  test('retries after a server error', async () => {
    const createGuide = jest
      .fn(echoBody)
      .mockImplementationOnce(refuseWith('internal'));
    await app.startServer({'POST /guides': createGuide});
    expect(app.getQueue()).toEqual([refusedDraft]);
  });

  test('is not blocked by an entry that always fails', async () => {
    await app.startServer({[NOTE_ROUTE]: refuseWith('internal')});
    expect(app.getQueue()).toMatchObject([
      refusedDraft,
      {id: note.id, error: {code: 'internal'}},
    ]);
  });

  test('sends an edit made while its entry was in flight', async () => {
    const fields = {...editedDraft.fields, patientName: 'Later Edit'};
    const updateGuide = jest.fn(echoBody).mockImplementationOnce(request => {
      app.store.dispatch(entryQueued({...editedDraft, fields}));
      return request.body;
    });
    await app.startServer({[EDIT_ROUTE]: updateGuide});
    expect(app.getWrites().at(-1).body.patientName).toBe('Later Edit');
  });

  test('sends each entry to its own organization', async () => {
    app.store.dispatch(organizationSelected({...organization, id: 'other'}));
    await app.startServer();
    expect(
      app.getWrites().map(({headers}) => headers['X-Organization-Id']),
    ).toEqual(Array(3).fill(organization.id));
  });

  test('drops the notes of a discarded new draft', () => {
    app.store.dispatch(entryDiscarded(newDraft));
    expect(app.getQueue()).toEqual([refusedDraft, editedDraft]);
  });

  test('syncs when the same user signs in after an expired session', async () => {
    app.store.dispatch(sessionExpired());
    await app.startServer();
    expect(app.getWrites()).toEqual([]);
    app.store.dispatch(signedIn(user));
    await advanceOneMinute();
    expect(app.getWrites()).toHaveLength(3);
  });

  test('keeps its entries when the membership of another organization ends', () => {
    app.store.dispatch(membershipEnded('other'));
    expect(app.getQueue()).toHaveLength(4);
  });
});

describe('an unreachable server', () => {
  test('counts as offline and keeps the session', () => {
    expect(selectIsOffline(app.store.getState())).toBe(true);
    expect(app.store.getState().session.user).toEqual(user);
  });

  test('is not waited for by a save', async () => {
    expect(await app.store.dispatch(saveOrQueueDraft(newDraft))).toBe('queued');
    expect(app.getWrites()).toEqual([]);
  });
});

test.each([
  ['signing out', [signedOut()]],
  [
    'another user’s sign-in',
    [sessionExpired(), signedIn({...user, id: 'other'})],
  ],
  ['the end of the membership', [membershipEnded(organization.id)]],
  [
    'the end of an unselected membership',
    [
      organizationSelected({...organization, id: 'other'}),
      membershipEnded(organization.id),
    ],
  ],
])('%s wipes patient data from the storage', async (_, actions) => {
  await app.startServer();
  await app.fetchGuide();
  await advanceOneMinute();
  expect(app.readStorage()).toContain('Cached Patient');

  actions.forEach(action => app.store.dispatch(action));
  await advanceOneMinute();

  expect(app.readStorage()).not.toContain('patientName');
});

describe('the cache', () => {
  test('keeps an opened guide after a write invalidates it', async () => {
    await app.startServer();
    const {fulfilledTimeStamp} = await app.fetchGuide();
    app.store.dispatch(api.util.invalidateTags(['Ledger']));
    await app.startServer({'GET /guides/1': undefined});
    await app.fetchGuide();

    expect(
      guidesApi.endpoints.getGuide.select('1')(app.store.getState()),
    ).toMatchObject({
      data: {patientName: 'Cached Patient'},
      error: {code: 'network'},
      fulfilledTimeStamp,
    });
  });

  test('evicts the oldest results of its largest endpoint', () => {
    const size = MAX_CACHE_SIZE / 5;
    const results = [
      {endpointName: 'listRegistry', queryCacheKey: 'doctors', size},
      ...['1', '2', '3', '4', '5', '6'].map(queryCacheKey => ({
        endpointName: 'getGuide',
        queryCacheKey,
        size,
      })),
    ];
    const state = results
      .map(resultCached)
      .reduce(cacheSlice.reducer, undefined);
    expect(state.results.map(result => result.queryCacheKey)).toEqual([
      'doctors',
      '3',
      '4',
      '5',
      '6',
    ]);
  });
});
