import {AppError} from '../../domain/errors';
import {createHttpClient} from '../../src/network/httpClient';
import {createTokenManager} from '../../src/network/tokenManager';
import {installFakeApi} from '../support/fakeApi';
import {createFakeServices} from '../support/fakeServices';

const createExpiredClient = async handlers => {
  const requests = installFakeApi({
    'GET /guides': ({headers}) => {
      if (headers.Authorization !== 'Bearer renewed') {
        throw new AppError('unauthenticated');
      }
      return 'guides';
    },
    ...handlers,
  });
  const onSessionExpired = jest.fn();
  const services = createFakeServices();
  const tokenManager = createTokenManager(services, onSessionExpired);
  await tokenManager.saveTokens({
    sessionToken: 'expired',
    refreshToken: 'first',
  });
  const client = createHttpClient({
    apiUrl: '',
    tokenManager,
    getOrganizationId: () => 'org-1',
    getConnectionStatus: () => 'online',
    onMembershipEnded: jest.fn(),
    onSuccess: jest.fn(),
    onNetworkError: jest.fn(),
  });
  return {
    requests,
    services,
    tokenManager,
    onSessionExpired,
    fetchGuides: () => client.sendRequest({url: '/guides'}),
  };
};

test('parallel requests share one refresh', async () => {
  const {fetchGuides, requests} = await createExpiredClient({
    'POST /auth/refresh': () => ({
      sessionToken: 'renewed',
      refreshToken: 'second',
    }),
  });
  expect(
    await Promise.all([fetchGuides(), fetchGuides(), fetchGuides()]),
  ).toEqual(['guides', 'guides', 'guides']);
  expect(
    requests.filter(({route}) => route === 'POST /auth/refresh'),
  ).toHaveLength(1);
});

test('a network failure during the refresh keeps the session', async () => {
  const {fetchGuides, onSessionExpired} = await createExpiredClient({});
  await expect(fetchGuides()).rejects.toMatchObject({code: 'network'});
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refresh that is retried after a restart sends the same request id', async () => {
  const {fetchGuides, requests, services} = await createExpiredClient({});
  await Promise.allSettled([fetchGuides()]);
  await Promise.allSettled([
    createTokenManager(services, jest.fn()).sendWithToken(() =>
      Promise.reject(new AppError('unauthenticated').body),
    ),
  ]);
  const [first, second] = requests.filter(
    ({route}) => route === 'POST /auth/refresh',
  );
  expect(first.body.requestId).toEqual(expect.any(String));
  expect(second.body).toEqual(first.body);
});

test('a request of a signed-out user is not retried with the next user’s token', async () => {
  const {fetchGuides, tokenManager, requests} = await createExpiredClient({
    'GET /guides': async () => {
      await tokenManager.clearTokens();
      await tokenManager.saveTokens({
        sessionToken: 'other',
        refreshToken: 'other',
      });
      throw new AppError('unauthenticated');
    },
  });
  await expect(fetchGuides()).rejects.toMatchObject({code: 'unauthenticated'});
  expect(requests).toHaveLength(1);
});
