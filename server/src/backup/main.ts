import {settingsSchema} from '../settings';
import {createBackup} from './createBackup';

const main = async () => {
  const [backupDirectory] = process.argv.slice(2);
  if (!backupDirectory) {
    throw new Error('usage: npm run backup -- <new directory>');
  }
  const dataDirectory = settingsSchema.shape.DATA_DIR.parse(
    process.env.DATA_DIR || undefined,
  );
  const {photoCount, missingPhotoCount} = createBackup(
    dataDirectory,
    backupDirectory,
  );
  process.stdout.write(
    `Wrote ${backupDirectory}. Photos: ${photoCount} copied, ${missingPhotoCount} no longer on disk.\n`,
  );
};

main().catch((error: Error) => {
  process.stderr.write(`Backup failed: ${error.message}\n`);
  process.exit(1);
});
