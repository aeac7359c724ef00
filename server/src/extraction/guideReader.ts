import type {GuideReading} from '../../../domain/api/attachments';

export interface GuideReader {
  /**
   * Resolves to null when the photo shows no guide. Rejects with `reader_busy` when the queue is
   * full, and with another error on a timeout, a crash or an aborted `signal`.
   */
  readPhoto(
    photoPath: string,
    signal?: AbortSignal,
  ): Promise<GuideReading | null>;
  /** Rejects the pending reads and releases the reader's resources. */
  close(): Promise<void>;
}
