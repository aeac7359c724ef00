import fc from 'fast-check';
import {
  calculateRate,
  MAX_CENTS,
  splitProportionally,
  sumAmounts,
  toCents,
  toMoney,
} from '../../domain/money';

const centsArbitrary = fc.integer({min: 0, max: MAX_CENTS});
const weightsArbitrary = fc.array(fc.integer({min: 1, max: MAX_CENTS}), {
  minLength: 1,
});

test('cents survive a round trip through the decimal string', () => {
  fc.assert(
    fc.property(fc.integer({min: -MAX_CENTS, max: MAX_CENTS}), cents => {
      expect(toCents(toMoney(cents))).toBe(cents);
    }),
  );
});

test.each([
  ['250', 25_000],
  ['0.1', 10],
  ['1.15', 115],
  ['-0.05', -5],
])('%s is %i cents', (money, expected) => {
  expect(toCents(money)).toBe(expected);
});

test.each([
  [8000, 25_000, 32],
  [1, 3, 33.33],
  [1, 800, 0.13],
  [0, 0, null],
])('the rate of %i in %i is %s', (part, whole, expected) => {
  expect(calculateRate(part, whole)).toBe(expected);
});

test('proportional shares sum to the amount', () => {
  fc.assert(
    fc.property(centsArbitrary, weightsArbitrary, (amount, weights) => {
      expect(sumAmounts(splitProportionally(amount, weights))).toBe(amount);
    }),
  );
});

test('each proportional share is within a cent of its exact value', () => {
  fc.assert(
    fc.property(centsArbitrary, weightsArbitrary, (amount, weights) => {
      splitProportionally(amount, weights).forEach((share, index) => {
        const exactShare = (amount * weights[index]) / sumAmounts(weights);
        expect(Math.abs(share - exactShare)).toBeLessThanOrEqual(1);
      });
    }),
  );
});
