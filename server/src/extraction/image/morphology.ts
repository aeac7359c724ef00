import type {InkImage} from './inkImage';

export type Axis = 'x' | 'y';

/** Equals Math.min, without the branch that image noise makes unpredictable and slow. */
const getMinimum = (a: number, b: number) => (a + b - Math.abs(a - b)) / 2;

const invertImage = (image: InkImage): InkImage => {
  const data = new Uint8ClampedArray(image.data.length);
  for (let index = 0; index < data.length; index++) {
    data[index] = 255 - image.data[index];
  }
  return {...image, data};
};

/**
 * Replaces each pixel with the minimum within `radius` along `axis`. The window doubles on each
 * pass, and a horizontal window wraps from the end of one row to the start of the next.
 */
export const erodeImage = (
  image: InkImage,
  axis: Axis,
  radius: number,
): InkImage => {
  const stride = axis === 'x' ? 1 : image.width;
  const windowSize = 2 * radius + 1;
  const data = new Uint8ClampedArray(image.data.length + radius * stride);
  data.fill(255).set(image.data, radius * stride);
  for (let size = 1; size < windowSize; size *= 2) {
    const offset = Math.min(size, windowSize - size) * stride;
    const end = data.length - offset;
    for (let index = 0; index < end; index++) {
      data[index] = getMinimum(data[index], data[index + offset]);
    }
  }
  return {...image, data: data.subarray(0, image.data.length)};
};

export const dilateImage = (image: InkImage, axis: Axis, radius: number) =>
  invertImage(erodeImage(invertImage(image), axis, radius));

/** Morphological opening: keeps only the strokes that are longer than `2 * radius` along `axis`. */
export const keepLongStrokes = (image: InkImage, axis: Axis, radius: number) =>
  dilateImage(erodeImage(image, axis, radius), axis, radius);
