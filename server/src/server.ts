import {once} from 'node:events';
import {mkdirSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {JWTVerifyGetKey} from 'jose';
import pino from 'pino';
import {createApp} from './app';
import {MEDIA_DIRECTORY_NAME} from './attachments/photoFiles';
import {schedulePhotoPurge} from './attachments/purgePhotos';
import {createIdTokenVerifier} from './auth/idToken';
import {DATABASE_FILE_NAME, openDatabase} from './database/database';
import type {AppDependencies} from './dependencies';
import {createProcessReader} from './extraction/processReader';
import {getRateLimits} from './http/rateLimits';
import {createSmtpMailer} from './mail/mailer';
import {deletePendingMedia} from './organizations/deletePendingMedia';
import type {Settings} from './settings';

const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than a proxy keeps an idle connection, so that it never reuses one as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

export interface RunningServer {
  url: string;
  /** Stops the photo reader, waits for the requests in progress and closes the database. */
  stop(): Promise<void>;
}

/** `idTokenKeys` resolves the public keys that ID tokens are verified against. */
export const createDependencies = (
  settings: Settings,
  idTokenKeys: JWTVerifyGetKey,
  workerExecArgv?: string[],
): AppDependencies => {
  mkdirSync(settings.DATA_DIR, {recursive: true, mode: 0o700});
  return {
    database: openDatabase(
      path.resolve(settings.DATA_DIR, DATABASE_FILE_NAME),
      workerExecArgv,
    ),
    verifyIdToken: createIdTokenVerifier(
      idTokenKeys,
      settings.GOOGLE_CLIENT_IDS,
    ),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    guideReader: createProcessReader({
      modulePath: path.join(__dirname, 'extraction/readerProcess'),
      execArgv: workerExecArgv,
    }),
    getCurrentTime: () => new Date(),
    logger: pino({level: settings.LOG_LEVEL}),
    mediaDirectory: path.resolve(settings.DATA_DIR, MEDIA_DIRECTORY_NAME),
    rateLimits: getRateLimits(settings.RATE_LIMIT_PER_MINUTE),
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
};

export const startServer = async (
  {HOST, PORT}: Pick<Settings, 'HOST' | 'PORT'>,
  dependencies: AppDependencies,
  app = createApp(dependencies),
): Promise<RunningServer> => {
  const httpServer = app.listen(PORT, HOST);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening');
  const {port} = httpServer.address() as AddressInfo;
  const cancelPhotoPurge = schedulePhotoPurge(dependencies);
  // Completes an organization's deletion that a crash interrupted.
  deletePendingMedia(dependencies).catch(error =>
    dependencies.logger.error(
      error,
      'Deleting the media of deleted organizations failed',
    ),
  );
  return {
    url: `http://${HOST}:${port}`,
    stop: async () => {
      cancelPhotoPurge();
      await dependencies.guideReader.close();
      // close() ends only the keep-alive connections that are idle at that moment.
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await once(httpServer.close(), 'close');
      clearInterval(idleTimer);
      await dependencies.database.close();
    },
  };
};
