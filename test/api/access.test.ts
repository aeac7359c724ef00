import {createApp} from '../../server/src/app';
import {setUpServer} from '../support/jestServer';
import {
  ACCOUNT_ROUTES,
  createPopulatedClinic,
  MEMBER_ROUTES,
  PUBLIC_ROUTES,
} from '../support/routeCatalog';
import {readAllTables} from '../support/storedData';

const PROTECTED_ROUTES = {...ACCOUNT_ROUTES, ...MEMBER_ROUTES};
const REFUSAL_PATTERN =
  /"code":"(not_found|not_member|not_owner|unknown_reference)"/;

const server = setUpServer({
  overrides: {
    guideReader: {readPhoto: async () => null, close: async () => {}},
  },
});

let otherClinic;
beforeAll(async () => {
  otherClinic = await createPopulatedClinic(server);
});

const listRoutes = router =>
  router.stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? listRoutes(handle) : [];
  });

const listUsedIdNames = route => {
  const names = new Set();
  PROTECTED_ROUTES[route](new Proxy({}, {get: (_, name) => names.add(name)}));
  return [...names];
};

const sendRequest = async (route, headers, ids) => {
  const [method, path] = route.split(' ');
  const {id, query, body} = PROTECTED_ROUTES[route](ids);
  const response = await fetch(
    `${server.url}${path.replace(/:\w+/, id)}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {...headers, 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  return {
    status: response.status,
    isSuccess: response.ok,
    text: await response.text(),
  };
};

test('the route catalog lists every registered route', () => {
  const registeredRoutes = listRoutes(createApp(server.dependencies).router);
  expect([...PUBLIC_ROUTES, ...Object.keys(PROTECTED_ROUTES)].sort()).toEqual(
    registeredRoutes.sort(),
  );
});

test.each(Object.keys(PROTECTED_ROUTES))(
  '%s refuses a request without a token',
  async route => {
    const {ids} = otherClinic;
    expect(
      await sendRequest(route, {'X-Organization-Id': ids.organization}, ids),
    ).toMatchObject({status: 401});
  },
);

test.each(Object.keys(MEMBER_ROUTES))(
  '%s refuses a non-member',
  async route => {
    const {ids} = otherClinic;
    const {headers} = (await server.signIn()).selectOrganization(
      ids.organization,
    );
    expect(await sendRequest(route, headers, ids)).toMatchObject({status: 403});
  },
);

test.each(
  Object.keys(PROTECTED_ROUTES).filter(
    route => listUsedIdNames(route).length > 0,
  ),
)('%s refuses each id of another organization', async route => {
  const {api, ids} = await createPopulatedClinic(server);
  const tablesBefore = JSON.stringify(readAllTables(server));

  for (const name of listUsedIdNames(route)) {
    const {text} = await sendRequest(route, api.headers, {
      ...ids,
      [name]: otherClinic.ids[name],
    });
    expect({name, text}).toEqual({
      name,
      text: expect.stringMatching(REFUSAL_PATTERN),
    });
  }

  expect(JSON.stringify(readAllTables(server))).toBe(tablesBefore);
  // The same request succeeds with the caller's own ids, so only the foreign id was refused.
  expect(await sendRequest(route, api.headers, ids)).toMatchObject({
    isSuccess: true,
  });
});
