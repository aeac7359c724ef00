import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {loadOcrEngine} from './ocr/ocrEngine';
import type {ReaderResponse} from './processReader';
import {readGuide} from './readGuide';

sharp.cache(false);
sharp.concurrency(1);

const enginePromise = loadOcrEngine();

// An unhandled rejection ends this process, which the parent reports as a failed read.
process.on('message', async (photoPath: string) => {
  const response: ReaderResponse = {
    reading: await readGuide(await enginePromise, await readFile(photoPath)),
  };
  process.send?.(response);
});
process.on('disconnect', () => process.exit());
