import express from 'express';
import {z} from 'zod';
import {parseInput} from '../../domain/api/validation';
import {createApp} from '../../server/src/app';
import type {AppDependencies} from '../../server/src/dependencies';
import {handleError} from '../../server/src/http/errorHandler';
import type {Mail} from '../../server/src/mail/mailer';
import {createDependencies, startServer} from '../../server/src/server';
import {readSettings} from '../../server/src/settings';
import {createIdentityProvider, DEV_CLIENT_ID} from './identityProvider';
import {startMailCatcher} from './mailCatcher';

/** Workers that run from TypeScript source need the tsx loader. The benchmark runs compiled code. */
const WORKER_EXEC_ARGV = __filename.endsWith('.ts')
  ? ['--require', 'tsx/cjs']
  : [];

const accountSchema = z.object({
  email: z.string().min(1),
  name: z.string().optional(),
});

interface DevServerOptions {
  environment: NodeJS.ProcessEnv;
  onMail?: (mail: Mail) => void;
  overrides?: Partial<AppDependencies>;
}

const printMail = ({to, subject, text}: Mail) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);

/** Starts the real server on loopback, with local stand-ins for Google and the mail server. */
export const startDevServer = async ({
  environment,
  onMail = printMail,
  overrides,
}: DevServerOptions) => {
  const identityProvider = await createIdentityProvider();
  const mailCatcher = await startMailCatcher(onMail);
  const settings = readSettings({
    ...environment,
    HOST: '127.0.0.1',
    GOOGLE_CLIENT_IDS: DEV_CLIENT_ID,
    SMTP_URL: environment.SMTP_URL || mailCatcher.url,
    MAIL_FROM: 'Guiara <no-reply@guiara.example>',
  });
  const dependencies = {
    ...createDependencies(settings, identityProvider.keys, WORKER_EXEC_ARGV),
    ...overrides,
  };

  const app = express().disable('x-powered-by');
  app.post('/dev/id-token', express.json(), async ({body}, response) => {
    response.json({
      idToken: await identityProvider.signIdToken(
        parseInput(accountSchema, body),
      ),
    });
  });
  app.use(createApp(dependencies), handleError);

  const server = await startServer(settings, dependencies, app);
  return {
    url: server.url,
    dependencies,
    signIdToken: identityProvider.signIdToken,
    stop: async () => {
      await server.stop();
      await mailCatcher.stop();
    },
  };
};
