import {startTestServer} from './server';

/** Noon on 15 October 2026 in São Paulo. */
export const DEFAULT_TIME = '2026-10-15T15:00:00.000Z';
export const OCTOBER = {from: '2026-10-01', to: '2026-10-31'};

/** Runs one server for the test file. Its clock is at DEFAULT_TIME until a test calls `setTime`. */
export const setUpServer = ({environment = {}, overrides = {}} = {}) => {
  let currentTime = DEFAULT_TIME;
  const server: any = {
    setTime: time => {
      currentTime = time;
    },
  };
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({
        environment,
        overrides: {getCurrentTime: () => new Date(currentTime), ...overrides},
      }),
    );
  });
  afterEach(() => server.setTime(DEFAULT_TIME));
  afterAll(() => server.stop());
  return server;
};
