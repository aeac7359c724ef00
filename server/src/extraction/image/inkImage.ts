import sharp, {type Sharp} from 'sharp';
import {getHeight, getWidth, type Rectangle} from './rectangle';

/** A single-channel image in row-major order, where 0 is paper and 255 is full ink. */
export interface InkImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export const createImage = (width: number, height: number): InkImage => ({
  data: new Uint8ClampedArray(width * height),
  width,
  height,
});

export const toSharp = ({data, width, height}: InkImage): Sharp =>
  sharp(data, {raw: {width, height, channels: 1}});

export const fromSharp = async (pipeline: Sharp): Promise<InkImage> => {
  const {data, info} = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({resolveWithObject: true});
  return {
    data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
};

export const resizeImage = (image: InkImage, width: number, height: number) =>
  fromSharp(toSharp(image).resize(width, height, {fit: 'fill'}));

export const blurImage = (image: InkImage, sigma: number) =>
  fromSharp(toSharp(image).blur(sigma));

export const rotateImage = (image: InkImage, degrees: number) =>
  fromSharp(toSharp(image).rotate(degrees));

/** The part of `area` outside `image` becomes paper. */
export const cropImage = (image: InkImage, area: Rectangle): InkImage => {
  const left = Math.round(area.left);
  const top = Math.round(area.top);
  const crop = createImage(
    Math.max(1, Math.round(getWidth(area))),
    Math.max(1, Math.round(getHeight(area))),
  );
  const right = Math.min(image.width, left + crop.width);
  const bottom = Math.min(image.height, top + crop.height);
  for (let y = Math.max(0, top); y < bottom; y++) {
    for (let x = Math.max(0, left); x < right; x++) {
      crop.data[(y - top) * crop.width + x - left] =
        image.data[y * image.width + x];
    }
  }
  return crop;
};

/** Returns paper outside the image. */
export const sampleBilinear = (
  {data, width, height}: InkImage,
  x: number,
  y: number,
) => {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
    return 0;
  }
  const column = Math.floor(x);
  const row = Math.floor(y);
  const above = row * width + column;
  const below = above + width;
  const upper = data[above] + (data[above + 1] - data[above]) * (x - column);
  const lower = data[below] + (data[below + 1] - data[below]) * (x - column);
  return upper + (lower - upper) * (y - row);
};

export const clearArea = (
  {data, width}: InkImage,
  {left, top, right, bottom}: Rectangle,
) => {
  for (let y = Math.max(0, Math.round(top)); y < bottom; y++) {
    data.fill(0, y * width + Math.max(0, left), y * width + right);
  }
};

/** Keeps the pixels of `image` at which `mask` exceeds `threshold`. */
export const maskImage = (
  image: InkImage,
  mask: InkImage,
  threshold: number,
): InkImage => ({
  ...image,
  data: image.data.map((ink, index) =>
    mask.data[index] > threshold ? ink : 0,
  ),
});
