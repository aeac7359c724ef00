import type {Size} from '../../../shared/utils/size';

export const MAX_SCALE = 6;

/** A position in points, relative to the viewport's center. */
export interface Point {
  x: number;
  y: number;
}

/** The position of the content's center, and its scale: 1 when it fits the viewport. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = {x: 0, y: 0, scale: 1};

const clampValue = (value: number, min: number, max: number) =>
  Math.min(Math.max(value, min), max);

/** Returns the largest size with `aspectRatio` (width / height) that fits `viewport`. */
export const fitSize = (aspectRatio: number, viewport: Size): Size => {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return {width, height: width / aspectRatio};
};

/** Multiplies the scale by `factor`, and moves the content that was under `from` to `to`. */
export const transformZoom = (
  zoom: Zoom,
  factor: number,
  from: Point,
  to: Point = from,
): Zoom => {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: to.x + (zoom.x - from.x) * appliedFactor,
    y: to.y + (zoom.y - from.y) * appliedFactor,
  };
};

/** Stops the content's edges at the viewport's, and centers it on an axis where it is the smaller. */
export const clampZoom = (
  {x, y, scale}: Zoom,
  content: Size,
  viewport: Size,
): Zoom => {
  const maxX = Math.max(0, content.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * scale - viewport.height) / 2;
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
};
