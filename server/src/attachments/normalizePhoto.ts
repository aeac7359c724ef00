import sharp from 'sharp';
import {
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE,
} from '../../../domain/api/attachments';
import {AppError} from '../../../domain/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Higher than the app's quality, so that the second encoding does not blur small print. */
const STORED_JPEG_QUALITY = 90;

// libvips would otherwise keep recent photos in memory.
sharp.cache(false);

const rejectInvalidPhoto = (): never => {
  throw new AppError('invalid_photo');
};

/** Re-encodes an uploaded JPEG upright, within MAX_PHOTO_SIDE and without metadata such as GPS tags. */
export const normalizePhoto = async (upload: Buffer): Promise<Buffer> => {
  // Checked first, so that an upload never reaches sharp's other decoders.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectInvalidPhoto();
  }
  // Some cameras write JPEGs that decode fully but raise libjpeg warnings.
  const image = sharp(upload, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await image.metadata().catch(rejectInvalidPhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError('photo_too_many_pixels');
  }
  return image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({quality: STORED_JPEG_QUALITY})
    .toBuffer()
    .catch(rejectInvalidPhoto);
};
