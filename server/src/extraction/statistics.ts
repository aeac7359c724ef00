/** Returns the first element of `values` with the highest score. */
export const findMaximum = <T>(
  values: readonly T[],
  getScore: (value: T) => number,
): T | undefined => {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
};

export const getQuantile = (values: ArrayLike<number>, fraction: number) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)];

export const getMedian = (values: ArrayLike<number>) =>
  getQuantile(values, 0.5);

/** Linear interpolation at a fractional index, which is clamped to the array. */
export const interpolateAt = (values: number[], position: number) => {
  const clamped = Math.min(Math.max(position, 0), values.length - 1);
  const index = Math.floor(clamped);
  return (
    values[index] +
    (values[Math.ceil(clamped)] - values[index]) * (clamped - index)
  );
};
