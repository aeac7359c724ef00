import type {InkImage} from './inkImage';

export type Axis = 'x' | 'y';

const MINIMUM = -1;
const MAXIMUM = 1;

/** Computes Math.min or Math.max without a branch, which image noise would make unpredictable and slow. */
const combineWithOffset = (
  data: Uint8Array,
  offset: number,
  extreme: number,
) => {
  const end = data.length - offset;
  for (let index = 0; index < end; index++) {
    const a = data[index];
    const b = data[index + offset];
    data[index] = (a + b + Math.imul(extreme, Math.abs(a - b))) / 2;
  }
};

/**
 * Replaces each pixel with the minimum or maximum within `radius` along `axis`. The window doubles on
 * each pass, and a horizontal window wraps from the end of one row to the start of the next.
 */
const filterImage = (
  image: InkImage,
  axis: Axis,
  radius: number,
  extreme: number,
): InkImage => {
  const stride = axis === 'x' ? 1 : image.width;
  const windowSize = 2 * radius + 1;
  const data = new Uint8Array(image.data.length + radius * stride);
  data.fill(extreme === MINIMUM ? 255 : 0).set(image.data, radius * stride);
  for (let size = 1; size < windowSize; size *= 2) {
    combineWithOffset(
      data,
      Math.min(size, windowSize - size) * stride,
      extreme,
    );
  }
  return {
    ...image,
    data: new Uint8ClampedArray(data.buffer, 0, image.data.length),
  };
};

export const erodeImage = (image: InkImage, axis: Axis, radius: number) =>
  filterImage(image, axis, radius, MINIMUM);

export const dilateImage = (image: InkImage, axis: Axis, radius: number) =>
  filterImage(image, axis, radius, MAXIMUM);

/** Morphological opening: keeps only the strokes that are longer than `2 * radius` along `axis`. */
export const keepLongStrokes = (image: InkImage, axis: Axis, radius: number) =>
  dilateImage(erodeImage(image, axis, radius), axis, radius);
