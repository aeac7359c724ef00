import {rm} from 'node:fs/promises';
import path from 'node:path';
import type {AppDependencies} from '../dependencies';

/**
 * Removes the media directories of deleted organizations. It follows the recorded deletions, not the
 * directory listing, so that starting on an empty or older database removes no photo.
 */
export const deletePendingMedia = async ({
  database,
  mediaDirectory,
}: AppDependencies): Promise<void> => {
  // A client can create a new organization with a deleted one's UUID.
  const deletions = database.runRead(db =>
    db.getRows<{orgUuid: string}>(
      'SELECT orgUuid FROM pendingMediaDeletions WHERE orgUuid NOT IN (SELECT uuid FROM organizations)',
    ),
  );
  for (const deletion of deletions) {
    await rm(path.join(mediaDirectory, deletion.orgUuid), {
      recursive: true,
      force: true,
    });
    await database.runWrite(db =>
      db.runStatement(
        'DELETE FROM pendingMediaDeletions WHERE orgUuid = @orgUuid',
        deletion,
      ),
    );
  }
};
