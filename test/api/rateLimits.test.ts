import {setUpServer} from '../support/jestServer';

/** Sends one refused sign-in for each X-Forwarded-For value and returns the statuses. */
const attemptSignIns = async (server, forwardedForValues) => {
  const statuses = [];
  for (const value of forwardedForValues) {
    const response = await fetch(`${server.url}/auth/google`, {
      method: 'POST',
      headers: {'X-Forwarded-For': value},
    });
    statuses.push(response.status);
  }
  return statuses;
};

describe('behind one reverse proxy, with a limit of two', () => {
  const server = setUpServer({
    environment: {RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXY_COUNT: '1'},
  });

  test('each client address has its own sign-in limit', async () => {
    expect(
      await attemptSignIns(server, [
        '192.0.2.1',
        '192.0.2.1',
        '192.0.2.1',
        '192.0.2.2',
      ]),
    ).toEqual([422, 422, 429, 422]);
  });

  test('addresses that the client itself adds to the header are ignored', async () => {
    expect(
      await attemptSignIns(server, [
        '192.0.2.7, 192.0.2.3',
        '192.0.2.8, 192.0.2.3',
        '192.0.2.9, 192.0.2.3',
      ]),
    ).toEqual([422, 422, 429]);
  });

  test('a signed-in user is limited across routes', async () => {
    const user = await server.signIn();
    await user.get('/organizations');
    await user.post('/organizations', {name: 'Aurora'});
    await expect(user.get('/organizations')).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
    });
  });
});
