import fc from 'fast-check';
import {LOW_CONFIDENCE_THRESHOLD} from '../../domain/api/attachments';
import {checkArithmetic} from '../../server/src/extraction/form/checkArithmetic';

/** A number is a clear reading, and an object maps each candidate to its confidence. */
const toCandidates = (cell = {}) =>
  Object.entries(typeof cell === 'number' ? {[cell]: 0.99} : cell)
    .map(([value, confidence]) => ({value: Number(value), confidence}))
    .sort((a, b) => b.confidence - a.confidence);

const checkItem = ({quantity, factor, unitPrice, total, guideTotal}: any) =>
  checkArithmetic(
    [
      {
        quantities: toCandidates(quantity),
        factors: toCandidates(factor),
        unitPrices: toCandidates(unitPrice),
        totals: toCandidates(total),
      },
    ],
    toCandidates(guideTotal),
  )[0];

test('consistent values are kept and not highlighted', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 999}),
      fc.integer({min: 1, max: 10_000_000}),
      (quantity, unitPrice) => {
        const item = checkItem({
          quantity,
          unitPrice,
          total: quantity * unitPrice,
        });
        expect(item).toMatchObject({
          quantity: {value: quantity},
          unitPrice: {value: unitPrice},
        });
        expect(item.unitPrice.confidence).toBeGreaterThan(
          LOW_CONFIDENCE_THRESHOLD,
        );
      },
    ),
  );
});

test('the item total selects the less likely reading of a price', () => {
  const {unitPrice} = checkItem({
    quantity: 3,
    unitPrice: {1280: 0.7, 1230: 0.3},
    total: 3690,
  });
  expect(unitPrice.value).toBe(1230);
});

test('the guide total settles a digit that is unclear in both cells', () => {
  const unclear = {1280: 0.6, 1230: 0.4};
  const {unitPrice} = checkItem({
    quantity: 1,
    unitPrice: unclear,
    total: unclear,
    guideTotal: 1230,
  });
  expect(unitPrice.value).toBe(1230);
});

test('an unread quantity is derived from the total', () => {
  expect(checkItem({unitPrice: 1250, total: 5000}).quantity.value).toBe(4);
});

test('the unit price includes the factor', () => {
  const {unitPrice} = checkItem({
    quantity: 2,
    factor: 70,
    unitPrice: 10_000,
    total: 14_000,
  });
  expect(unitPrice.value).toBe(7000);
});

test.each([
  ['the item total contradicts', {quantity: 2, unitPrice: 1000, total: 2600}],
  [
    'the guide total contradicts',
    {quantity: 2, unitPrice: 1000, total: 2000, guideTotal: 9000},
  ],
  ['is rounded', {quantity: 3, factor: 70, unitPrice: 1001, total: 2102}],
])('a price that %s is highlighted', (_name, cells) => {
  expect(checkItem(cells).unitPrice.confidence).toBeLessThan(
    LOW_CONFIDENCE_THRESHOLD,
  );
});
