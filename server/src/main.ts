import {createRemoteJWKSet} from 'jose';
import {createDependencies, startServer} from './server';
import {readSettings} from './settings';

const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const main = async () => {
  const settings = readSettings(process.env);
  const dependencies = createDependencies(
    settings,
    createRemoteJWKSet(GOOGLE_KEYS_URL),
  );
  const server = await startServer(settings, dependencies);
  dependencies.logger.info({url: server.url}, 'Listening');
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
};

main().catch((error: Error) => {
  process.stderr.write(`Guiara cannot start: ${error.message}\n`);
  process.exit(1);
});
