import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import {buildPage, installFakeApi} from './fakeApi';
import {createFakeServices} from './fakeServices';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

export const SESSION = {
  sessionToken: 'session-token',
  refreshToken: 'refresh-token',
  user: {id: '1', email: 'ana@example.com', name: 'Ana Souza'},
};
export const ORGANIZATION = {
  id: 'org-1',
  name: 'Clínica Aurora',
  currency: 'BRL',
  timeZone: 'America/Sao_Paulo',
  role: 'owner',
};

export const pressButton = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
};

/** Renders the whole app on fakes. `handlers` adds to or replaces the default API handlers. */
export const renderApp = ({
  handlers = {},
  services = createFakeServices(),
} = {}) => {
  const requests = installFakeApi({
    'GET /health': () => ({}),
    'POST /auth/google': () => SESSION,
    'GET /organizations': () => buildPage([ORGANIZATION]),
    'GET /agreements': () => buildPage(),
    'GET /companies': () => buildPage(),
    'GET /doctors': () => buildPage(),
    'GET /guides': () => buildPage(),
    'GET /dashboard': () => ({hasGuides: false}),
    ...handlers,
  });
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return {requests, services};
};

export const renderSignedInApp = async (options?) => {
  const app = renderApp(options);
  await pressButton('Continue with Google');
  await pressButton(ORGANIZATION.name);
  await screen.findByRole('button', {name: 'Dashboard'});
  return app;
};
