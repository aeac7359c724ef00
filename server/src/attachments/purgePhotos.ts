import type {AppDependencies} from '../dependencies';
import {deletePhotoFile, getPhotoPath, type PhotoLocation} from './photoFiles';

const HOUR_MS = 60 * 60 * 1000;
const RETENTION_MS = 30 * 24 * HOUR_MS;
const PURGE_INTERVAL_MS = 24 * HOUR_MS;

/** Deletes the photos that no guide uses and that were uploaded more than RETENTION_MS ago. */
export const purgeUnusedPhotos = async ({
  database,
  getCurrentTime,
  mediaDirectory,
}: AppDependencies) => {
  const cutoff = new Date(
    getCurrentTime().getTime() - RETENTION_MS,
  ).toISOString();
  const locations = await database.runWrite(db =>
    db.getRows<PhotoLocation>(
      `DELETE FROM attachments
       WHERE createdAt < @cutoff
         AND NOT EXISTS (SELECT 1 FROM guides WHERE attachmentId = attachments.id)
       RETURNING mediaKey,
         (SELECT uuid FROM organizations WHERE id = attachments.orgId) AS orgUuid`,
      {cutoff},
    ),
  );
  for (const location of locations) {
    await deletePhotoFile(getPhotoPath(mediaDirectory, location));
  }
};

/** Purges now and at every PURGE_INTERVAL_MS. Returns a function that cancels the schedule. */
export const schedulePhotoPurge = (dependencies: AppDependencies) => {
  const runPurge = () =>
    purgeUnusedPhotos(dependencies).catch(error =>
      dependencies.logger.error(error, 'Purging unused photos failed'),
    );
  runPurge();
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
};
