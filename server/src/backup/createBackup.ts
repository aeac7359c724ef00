import {copyFileSync, existsSync, mkdirSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  getPhotoPath,
  MEDIA_DIRECTORY_NAME,
  type PhotoLocation,
} from '../attachments/photoFiles';
import {DATABASE_FILE_NAME} from '../database/database';

/** VACUUM INTO reads one snapshot. The backup API would restart on each of the server's writes. */
const copyDatabase = (sourcePath: string, destinationPath: string) => {
  const source = new Sqlite(sourcePath, {readonly: true});
  source.pragma('synchronous = FULL');
  source.prepare('VACUUM INTO ?').run(destinationPath);
  source.close();
};

const listPhotos = (databasePath: string): PhotoLocation[] => {
  const database = new Sqlite(databasePath, {readonly: true});
  const photos = database
    .prepare<[], PhotoLocation>(
      'SELECT o.uuid AS orgUuid, a.mediaKey FROM attachments a JOIN organizations o ON o.id = a.orgId',
    )
    .all();
  database.close();
  return photos;
};

/** Returns false when the file is gone, as when the server deleted the photo after the snapshot. */
const copyPhoto = (
  photo: PhotoLocation,
  dataDirectory: string,
  backupDirectory: string,
): boolean => {
  const sourcePath = getPhotoPath(
    path.join(dataDirectory, MEDIA_DIRECTORY_NAME),
    photo,
  );
  const destinationPath = getPhotoPath(
    path.join(backupDirectory, MEDIA_DIRECTORY_NAME),
    photo,
  );
  if (!existsSync(sourcePath)) {
    return false;
  }
  mkdirSync(path.dirname(destinationPath), {recursive: true});
  copyFileSync(sourcePath, destinationPath);
  return true;
};

/** Copies a live data directory to `backupDirectory`, which appears only once the copy is complete. */
export const createBackup = (
  dataDirectory: string,
  backupDirectory: string,
) => {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) {
    throw new Error(`${databasePath} does not exist; check DATA_DIR`);
  }
  if (existsSync(backupDirectory)) {
    throw new Error(`${backupDirectory} already exists`);
  }
  const partialDirectory = `${path.resolve(backupDirectory)}.partial`;
  rmSync(partialDirectory, {recursive: true, force: true});
  mkdirSync(partialDirectory, {recursive: true, mode: 0o700});

  const snapshotPath = path.join(partialDirectory, DATABASE_FILE_NAME);
  copyDatabase(databasePath, snapshotPath);
  const photos = listPhotos(snapshotPath);
  let photoCount = 0;
  for (const photo of photos) {
    photoCount += Number(copyPhoto(photo, dataDirectory, partialDirectory));
  }
  renameSync(partialDirectory, backupDirectory);
  return {photoCount, missingPhotoCount: photos.length - photoCount};
};
