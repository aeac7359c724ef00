import {randomUUID} from 'node:crypto';
import {createIdentityProvider} from '../../dev/server/identityProvider';
import {createClient} from '../support/client';
import {setUpServer} from '../support/jestServer';

const server = setUpServer();
const UNAUTHENTICATED = {status: 401, code: 'unauthenticated'};

const signInWithToken = idToken =>
  createClient(server.url).post('/auth/google', {idToken});
const refreshSession = ({refreshToken}, requestId?) =>
  createClient(server.url).post('/auth/refresh', {refreshToken, requestId});

test('a valid ID token signs its user in', async () => {
  const idToken = await server.signIdToken({
    sub: '42',
    email: 'Ana@Example.com',
    name: 'Ana',
  });
  expect((await signInWithToken(idToken)).user).toEqual({
    id: '42',
    email: 'ana@example.com',
    name: 'Ana',
  });
});

test.each([
  ['an expiry in the past', {exp: 1000}],
  ['another audience', {aud: 'another-app'}],
  ['another issuer', {iss: 'https://example.com'}],
  ['an unverified address', {email_verified: false}],
])('an ID token with %s is refused', async (_, claims) => {
  const idToken = await server.signIdToken({
    email: 'ana@example.com',
    ...claims,
  });
  await expect(signInWithToken(idToken)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('an ID token signed with another key is refused', async () => {
  const idToken = await (
    await createIdentityProvider()
  ).signIdToken({email: 'ana@example.com'});
  await expect(signInWithToken(idToken)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a session token expires after an hour', async () => {
  const user = await server.signIn();
  server.setTime('2026-10-15T16:00:00.000Z');
  await expect(user.get('/organizations')).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test('a refresh returns a working session token', async () => {
  const session = await refreshSession((await server.signIn()).session);
  expect(await createClient(server.url, session).get('/organizations')).toEqual(
    {items: [], nextCursor: null},
  );
});

test('a refresh token works only once', async () => {
  const {session} = await server.signIn();
  await refreshSession(session);
  await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
});

describe('after a refresh with a request id', () => {
  const requestId = randomUUID();
  let oldSession;
  let newSession;
  beforeEach(async () => {
    oldSession = (await server.signIn()).session;
    newSession = await refreshSession(oldSession, requestId);
  });

  test('a repeat with that id succeeds', async () => {
    expect((await refreshSession(oldSession, requestId)).user).toEqual(
      oldSession.user,
    );
  });

  test('a repeat invalidates the tokens of the first response', async () => {
    await refreshSession(oldSession, requestId);
    await expect(
      createClient(server.url, newSession).get('/organizations'),
    ).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test.each([
    ['no id', undefined],
    ['another id', randomUUID()],
  ])('a repeat with %s is refused', async (_, otherId) => {
    await expect(refreshSession(oldSession, otherId)).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('a repeat is refused once the new session token is used', async () => {
    await createClient(server.url, newSession).get('/organizations');
    await expect(refreshSession(oldSession, requestId)).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('a repeat is refused once the new refresh token is used', async () => {
    await refreshSession(newSession);
    await expect(refreshSession(oldSession, requestId)).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });
});

test('a refresh token expires after 60 days', async () => {
  const {session} = await server.signIn();
  server.setTime('2026-12-15T15:00:00.000Z');
  await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('signing out invalidates both tokens', async () => {
  const user = await server.signIn();
  await user.post('/auth/sign-out');
  await expect(user.get('/organizations')).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
  await expect(refreshSession(user.session)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test('tokens are not stored in plain text', async () => {
  const {session} = await server.signIn();
  const storedSessions = JSON.stringify(
    server.dependencies.database.runRead(db =>
      db.getRows('SELECT * FROM sessions'),
    ),
  );
  expect(storedSessions).not.toContain(session.sessionToken);
  expect(storedSessions).not.toContain(session.refreshToken);
});
