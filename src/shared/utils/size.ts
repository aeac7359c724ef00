export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its longest side is at most `maxSide`. */
export const limitSize = ({width, height}: Size, maxSide: number): Size => {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
};
