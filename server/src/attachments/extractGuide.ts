import type {Extraction, GuideReading} from '../../../domain/api/attachments';
import {AppError} from '../../../domain/errors';
import {getRecord} from '../database/records';
import type {AppDependencies} from '../dependencies';
import type {Scope} from '../scope';
import {loadActiveRegistry, matchRegistry} from './matchRegistry';
import {getPhotoPath} from './photoFiles';

interface AttachmentRow {
  mediaKey: string;
  /** A GuideReading as JSON. */
  extraction: string | null;
}

const readAndStore = async (
  {database, guideReader, logger, mediaDirectory}: AppDependencies,
  scope: Scope,
  mediaKey: string,
  signal: AbortSignal,
): Promise<GuideReading | null> => {
  const reading = await guideReader
    .readPhoto(getPhotoPath(mediaDirectory, {...scope, mediaKey}), signal)
    .catch(error => {
      if (error instanceof AppError) {
        throw error;
      }
      logger.warn(error, 'Reading a photo failed');
      return null;
    });
  await database.runWrite(db =>
    db.runStatement(
      `UPDATE attachments SET extraction = @extraction, extractionStatus = @status
       WHERE mediaKey = @mediaKey AND extraction IS NULL`,
      {
        mediaKey,
        extraction: reading && JSON.stringify(reading),
        status: reading ? 'done' : 'failed',
      },
    ),
  );
  return reading;
};

/** Reads a photo once, and matches the stored reading against the current registry on every call. */
export const extractGuide = async (
  dependencies: AppDependencies,
  scope: Scope,
  uuid: string,
  signal: AbortSignal,
): Promise<Extraction> => {
  const {database} = dependencies;
  const {mediaKey, extraction} = database.runRead(db =>
    getRecord<AttachmentRow>(db, scope, 'attachments', uuid),
  );
  const reading: GuideReading | null = extraction
    ? JSON.parse(extraction)
    : await readAndStore(dependencies, scope, mediaKey, signal);
  if (!reading) {
    return {status: 'failed', fields: {}, confidence: {}};
  }
  const registry = database.runRead(db => loadActiveRegistry(db, scope));
  return {status: 'done', ...matchRegistry(registry, reading)};
};
