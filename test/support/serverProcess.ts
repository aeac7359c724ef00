import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createClient} from './client';

const OWNER = {email: 'owner@example.com', name: 'Ana Souza'};

/** Helpers for tests that need real processes. Everything that they create is removed after each test. */
export const setUpProcesses = () => {
  const cleanups = [];
  afterEach(async () => {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  });

  const createDirectory = () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'guiara-'));
    cleanups.push(() => rmSync(directory, {recursive: true}));
    return directory;
  };

  /** `stop` and `exitCode` resolve to the exit code once the process and its output have ended. */
  const spawnScript = (args, environment = {}) => {
    const child = spawn(process.execPath, ['--require', 'tsx/cjs', ...args], {
      env: {PATH: process.env.PATH, ...environment},
    });
    const chunks = [];
    child.stdout.on('data', chunk => chunks.push(chunk));
    child.stderr.on('data', chunk => chunks.push(chunk));
    const exitCode = once(child, 'close').then(([code]) => code);
    const stop = (signal = 'SIGKILL') => {
      child.kill(signal);
      return exitCode;
    };
    cleanups.push(stop);
    return {
      child,
      exitCode,
      stop,
      getOutput: () => Buffer.concat(chunks).toString(),
    };
  };

  const startServerProcess = async (dataDirectory = createDirectory()) => {
    const script = spawnScript(['dev/startApi.ts'], {
      PORT: '0',
      DATA_DIR: dataDirectory,
    });
    await Promise.race([once(script.child.stdout, 'data'), script.exitCode]);
    const [url] = /http:\S+/.exec(script.getOutput()) ?? [];
    if (!url) {
      throw new Error(script.getOutput());
    }
    const anonymous = createClient(url);
    const signIn = async (account = OWNER) =>
      createClient(
        url,
        await anonymous.post(
          '/auth/google',
          await anonymous.post('/dev/id-token', account),
        ),
      );
    return {
      ...script,
      url,
      dataDirectory,
      databasePath: path.join(dataDirectory, 'guiara.sqlite'),
      signIn,
      /** A client for `clinic` on this server, with the session that it already had. */
      connect: clinic =>
        createClient(url, clinic.api.session, clinic.organization.id),
    };
  };

  return {createDirectory, spawnScript, startServerProcess};
};
