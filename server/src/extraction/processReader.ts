import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {Mutex} from 'async-mutex';
import type {GuideReading} from '../../../domain/api/attachments';
import {AppError} from '../../../domain/errors';
import type {GuideReader} from './guideReader';

interface ProcessReaderOptions {
  /** A script that answers each photo path with a ReaderResponse. */
  modulePath: string;
  /** Node options for the child process, which inherits the parent's by default. */
  execArgv?: string[];
  timeoutMs?: number;
  /** The limit on photos in the queue, including the one being read. */
  maxPendingCount?: number;
}

export interface ReaderResponse {
  reading: GuideReading | null;
}

/** The child process holds the models in memory, so it exits when it has been idle for this long. */
const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

const requestReading = (child: ChildProcess, photoPath: string) =>
  new Promise<ReaderResponse>((resolve, reject) => {
    const handleExit = (code: number | null, signal: string | null) =>
      reject(new Error(`The reader process exited with ${signal ?? code}`));
    child.once('exit', handleExit).once('error', reject);
    child.once('message', (response: ReaderResponse) => {
      child.off('exit', handleExit).off('error', reject);
      resolve(response);
    });
    child.send(photoPath);
  });

/** Reads one photo at a time in a child process, which starts on demand and again after a crash. */
export const createProcessReader = ({
  modulePath,
  execArgv,
  timeoutMs = 30_000,
  maxPendingCount = 8,
}: ProcessReaderOptions): GuideReader => {
  const queue = new Mutex();
  let pendingCount = 0;
  let isClosed = false;
  let child: ChildProcess | undefined;
  let killTimer: NodeJS.Timeout | undefined;

  const scheduleKill = (delayMs: number) => {
    clearTimeout(killTimer);
    killTimer = setTimeout(() => child?.kill('SIGKILL'), delayMs).unref();
  };

  const readInChild = async (photoPath: string) => {
    if (isClosed) {
      throw new Error('The reader is closed');
    }
    if (!child?.connected || child.killed) {
      child = fork(modulePath, {execArgv});
    }
    scheduleKill(timeoutMs);
    try {
      const {reading} = await requestReading(child, photoPath);
      return reading;
    } catch (error) {
      child.kill('SIGKILL');
      child = undefined;
      throw error;
    } finally {
      scheduleKill(IDLE_TIMEOUT_MS);
    }
  };

  return {
    readPhoto: async (photoPath, signal) => {
      if (pendingCount >= maxPendingCount) {
        throw new AppError('reader_busy');
      }
      pendingCount += 1;
      try {
        return await queue.runExclusive(() => {
          signal?.throwIfAborted();
          return readInChild(photoPath);
        });
      } finally {
        pendingCount -= 1;
      }
    },
    close: async () => {
      isClosed = true;
      if (child?.kill('SIGKILL')) {
        await once(child, 'exit');
      }
    },
  };
};
