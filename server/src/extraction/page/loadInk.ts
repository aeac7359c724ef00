import sharp from 'sharp';
import {MAX_PHOTO_SIDE} from '../../../../domain/api/attachments';
import {
  createImage,
  fromSharp,
  resizeImage,
  toSharp,
  type InkImage,
} from '../image/inkImage';
import {dilateImage, erodeImage} from '../image/morphology';
import {getQuantile} from '../statistics';

export interface PhotoInk {
  /** Relative to the local background, so that print in a shadow is as dark as the rest. */
  ink: InkImage;
  /** Relative to the lit paper, so that the grain of a dark table is faint. */
  contrast: InkImage;
}

/** Marks narrower than twice this radius are ink; wider ones are shadows or the table. */
const BACKGROUND_RADIUS = 10;
/** Keeps sensor noise in very dark areas from being amplified into ink. */
const MIN_BACKGROUND_BRIGHTNESS = 60;

/** A morphological closing, which removes the print and keeps the edges of shadows. */
const estimateBackground = async (photo: InkImage): Promise<InkImage> => {
  let background = await fromSharp(toSharp(photo).blur(1.2));
  for (const applyFilter of [dilateImage, erodeImage]) {
    background = applyFilter(background, 'x', BACKGROUND_RADIUS);
    background = applyFilter(background, 'y', BACKGROUND_RADIUS);
  }
  return background;
};

/** Loads a photo at MAX_PHOTO_SIDE and divides out its lighting. */
export const loadInk = async (jpeg: Buffer): Promise<PhotoInk> => {
  const photo = await fromSharp(
    sharp(jpeg).resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {fit: 'inside'}),
  );
  const background = await estimateBackground(photo);
  const paperBrightness = Math.max(
    MIN_BACKGROUND_BRIGHTNESS,
    getQuantile((await resizeImage(background, 64, 64)).data, 0.9),
  );
  const ink = createImage(photo.width, photo.height);
  const contrast = createImage(photo.width, photo.height);
  background.data.forEach((brightness, index) => {
    const difference = 255 * (brightness - photo.data[index]);
    ink.data[index] =
      difference / Math.max(brightness, MIN_BACKGROUND_BRIGHTNESS);
    contrast.data[index] = difference / paperBrightness;
  });
  return {ink, contrast};
};
