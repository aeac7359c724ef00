import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startDevServer} from '../../dev/server/devServer';
import {createClient} from './client';

/** Starts the real server on a new SQLite file. `overrides` replaces some of its dependencies. */
export const startTestServer = async ({
  environment = {},
  overrides = {},
} = {}) => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'guiara-'));
  const mails = [];
  const server = await startDevServer({
    environment: {
      PORT: '0',
      DATA_DIR: dataDirectory,
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...environment,
    },
    onMail: mail => mails.push(mail),
    overrides,
  });

  /** Signs in, as a new user by default, and returns a client with its `session`. */
  const signIn = async ({
    email = `${randomUUID()}@example.com`,
    name = 'Ana Souza',
  } = {}) => {
    const idToken = await server.signIdToken({email, name});
    const session = await createClient(server.url).post('/auth/google', {
      idToken,
    });
    return createClient(server.url, session);
  };

  const stop = async () => {
    await server.stop();
    rmSync(dataDirectory, {recursive: true});
  };
  return {...server, dataDirectory, mails, signIn, stop};
};
