const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that generated data is reproducible. */
export const createRandom = (seed: number) => {
  let state = seed;
  const drawFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawElement: <T>(values: readonly T[]): T =>
      values[drawInteger(0, values.length - 1)],
  };
};

export type Random = ReturnType<typeof createRandom>;

/** Repeats each value `weight` times, so that drawElement picks it proportionally often. */
export const expandByWeight = <T extends {weight: number}>(values: T[]): T[] =>
  values.flatMap(value => Array<T>(value.weight).fill(value));
