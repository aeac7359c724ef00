/** An integer number of cents. Every calculation and database column uses this unit. */
export type Cents = number;

/** A decimal string with two fraction digits, such as "250.00": the API's money format. */
export type Money = string;

/** The largest value of a decimal(12,2). */
export const MAX_CENTS = 999_999_999_999;

/** Converts a decimal string with at most two fraction digits to cents. */
export const toCents = (money: Money): Cents => {
  const [units, fraction = ''] = money.split('.');
  return Number(units + fraction.padEnd(2, '0'));
};

export const toMoney = (cents: Cents): Money => {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

export const sumBy = <T>(
  values: readonly T[],
  getAmount: (value: T) => number,
): number => values.reduce((total, value) => total + getAmount(value), 0);

export const sumAmounts = (amounts: readonly number[]): number =>
  sumBy(amounts, amount => amount);

/** Returns `part / whole` as a percentage rounded half up to two decimals, or null when `whole` is 0. */
export const calculateRate = (part: Cents, whole: Cents): number | null => {
  if (whole === 0) {
    return null;
  }
  const basisPoints =
    (BigInt(part) * 20_000n + BigInt(whole)) / (BigInt(whole) * 2n);
  return Number(basisPoints) / 100;
};

/**
 * Splits `amount` in proportion to `weights` by the largest remainder method, so that the shares sum
 * to `amount` exactly. At least one weight must be positive unless `amount` is 0.
 */
export const splitProportionally = (
  amount: Cents,
  weights: readonly Cents[],
): Cents[] => {
  const totalWeight = sumAmounts(weights);
  if (amount === 0) {
    return weights.map(() => 0);
  }
  if (amount === totalWeight) {
    return [...weights];
  }
  if (weights.includes(totalWeight)) {
    return weights.map(weight => (weight === 0 ? 0 : amount));
  }
  // amount × weight can exceed Number.MAX_SAFE_INTEGER.
  const products = weights.map(weight => BigInt(amount) * BigInt(weight));
  const shares = products.map(product => Number(product / BigInt(totalWeight)));
  const byRemainder = products
    .map((product, index) => ({
      index,
      remainder: Number(product % BigInt(totalWeight)),
    }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const {index} of byRemainder.slice(0, amount - sumAmounts(shares))) {
    shares[index] += 1;
  }
  return shares;
};
