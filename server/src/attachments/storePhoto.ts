import {randomBytes, randomUUID} from 'node:crypto';
import type {Attachment} from '../../../domain/api/attachments';
import {findRecord} from '../database/records';
import type {AppDependencies} from '../dependencies';
import type {Scope} from '../scope';
import {normalizePhoto} from './normalizePhoto';
import {deletePhotoFile, getPhotoPath, writePhotoFile} from './photoFiles';

/**
 * Writes the file before its row, so that a committed attachment always has its photo. A repeated
 * `uuid` stores nothing and returns the existing attachment.
 */
export const storePhoto = async (
  {database, mediaDirectory}: AppDependencies,
  scope: Scope,
  upload: Buffer,
  uuid: string = randomUUID(),
): Promise<Attachment> => {
  const jpeg = await normalizePhoto(upload);
  const mediaKey = randomBytes(24).toString('hex');
  const photoPath = getPhotoPath(mediaDirectory, {...scope, mediaKey});
  let stored: {mediaKey: string} | undefined;
  try {
    await writePhotoFile(photoPath, jpeg);
    stored = await database.runWrite(
      db =>
        findRecord<{mediaKey: string}>(db, scope, 'attachments', uuid) ??
        db.getRow<{mediaKey: string}>(
          `INSERT INTO attachments (uuid, orgId, mediaKey, kind, extractionStatus, createdAt)
           VALUES (@uuid, @orgId, @mediaKey, 'guidePhoto', 'pending', @now)
           RETURNING mediaKey`,
          {...scope, uuid, mediaKey},
        ),
    );
    return {id: uuid, mediaKey: stored.mediaKey};
  } finally {
    if (stored?.mediaKey !== mediaKey) {
      await deletePhotoFile(photoPath);
    }
  }
};
