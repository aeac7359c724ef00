export const AXIS_SECTION_COUNT = 3;

const ROUND_STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8];

/** Returns the smallest axis maximum that covers `values` in round, whole steps. */
export const getAxisMaximum = (values: number[]): number => {
  const minStep = Math.max(1, Math.max(...values) / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor =
    ROUND_STEP_FACTORS.find(candidate => candidate * magnitude >= minStep) ??
    10;
  return factor * magnitude * AXIS_SECTION_COUNT;
};
