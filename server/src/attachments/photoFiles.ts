import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_DIRECTORY_NAME = 'media';

export interface PhotoLocation {
  orgUuid: string;
  mediaKey: string;
}

export const getPhotoPath = (
  mediaDirectory: string,
  {orgUuid, mediaKey}: PhotoLocation,
): string => path.join(mediaDirectory, orgUuid, `${mediaKey}.jpg`);

const syncDirectory = async (directory: string) => {
  // Windows cannot fsync a directory, and NTFS journals directory entries.
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
};

/** Resolves once the file and its directory entries are on disk. */
export const writePhotoFile = async (photoPath: string, jpeg: Buffer) => {
  const directory = path.dirname(photoPath);
  await mkdir(directory, {recursive: true, mode: 0o700});
  await writeFile(photoPath, jpeg, {flush: true, mode: 0o600});
  await syncDirectory(directory);
  await syncDirectory(path.dirname(directory));
};

export const deletePhotoFile = (photoPath: string) =>
  rm(photoPath, {force: true});
