import {screen} from '@testing-library/react-native';
import {AppError} from '../../domain/errors';
import {buildPage} from '../support/fakeApi';
import {
  ORGANIZATION,
  pressButton,
  renderApp,
  renderSignedInApp,
  SESSION,
} from '../support/renderApp';

const refuseWith = code => () => {
  throw new AppError(code);
};

test('a user without an organization is asked to create one', async () => {
  renderApp({handlers: {'GET /organizations': () => buildPage()}});
  await pressButton('Continue with Google');
  expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
});

test('tokens are kept in the keychain and not in persisted state', async () => {
  const {services} = await renderSignedInApp();
  await screen.findByText('No guides yet');
  expect(await services.tokenStore.readTokens()).toMatchObject({
    refreshToken: SESSION.refreshToken,
  });
  expect([...services.storage.items.values()].join()).not.toContain(
    SESSION.refreshToken,
  );
});

test('a refused refresh returns to Sign-in', async () => {
  renderApp({
    handlers: {
      'GET /dashboard': refuseWith('unauthenticated'),
      'POST /auth/refresh': refuseWith('unauthenticated'),
    },
  });
  await pressButton('Continue with Google');
  await pressButton(ORGANIZATION.name);
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('a list that fails to load recovers on Retry', async () => {
  const listGuides = jest.fn(refuseWith('internal'));
  await renderSignedInApp({handlers: {'GET /guides': listGuides}});
  await pressButton('Guides');
  await screen.findByText('Could not load');
  listGuides.mockImplementation(() => buildPage());
  await pressButton('Retry');
  expect(await screen.findByText('No guides yet')).toBeOnTheScreen();
});
