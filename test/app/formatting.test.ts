import {createDateFormatters} from '../../src/shared/utils/dateFormat';
import {createNumberFormatters} from '../../src/shared/utils/numberFormat';
import {normalizeTypedAmount} from '../../src/shared/utils/typedAmount';

test.each([
  ['80', '80'],
  ['80,5', '80.5'],
  ['80.50', '80.50'],
  [',17', '0.17'],
  ['80,', '80.0'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
])('the typed amount %s is %s', (text, expected) => {
  expect(normalizeTypedAmount(text)).toBe(expected);
});

test.each(['1.234', '1,234', '1,2,3'])(
  'the ambiguous amount %s is left for validation to reject',
  text => {
    expect(normalizeTypedAmount(text)).toBe(text);
  },
);

test.each([
  ['en', 'BRL', 'R$\u00a012,345,678.90'],
  ['pt-BR', 'BRL', 'R$\u00a012.345.678,90'],
  ['en', 'USD', '$12,345,678.90'],
])('money in %s and %s reads %s', (language, currency, expected) => {
  expect(
    createNumberFormatters(language, currency).formatMoney('12345678.90'),
  ).toBe(expected);
});

describe('on 8 January 2027', () => {
  beforeAll(() => jest.useFakeTimers({now: new Date('2027-01-08T15:00:00Z')}));
  afterAll(() => jest.useRealTimers());

  test.each([
    ['2027-11-30', '30 Nov'],
    ['2026-07-09', '9 Jul'],
    ['2026-07-08', '8 Jul 2026'],
  ])('the short form of %s is %s', (date, expected) => {
    const {formatShortDate} = createDateFormatters('en', 'America/Sao_Paulo');
    expect(formatShortDate(date)).toBe(expected);
  });
});
