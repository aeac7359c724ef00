import {getPreviousPeriod, splitByMonths} from '../../domain/periods';

const parsePeriod = text => {
  const [from, to] = text.split('/');
  return {from, to};
};

test.each([
  [
    'a month in progress',
    '2026-10-01/2026-10-31',
    '2026-10-24',
    '2026-09-01/2026-09-24',
  ],
  [
    'a finished month',
    '2026-09-01/2026-09-30',
    '2026-10-24',
    '2026-08-01/2026-08-31',
  ],
  [
    'a day that the previous month lacks',
    '2026-03-01/2026-03-31',
    '2026-03-30',
    '2026-02-01/2026-02-28',
  ],
  [
    'a year in progress',
    '2026-01-01/2026-12-31',
    '2026-10-24',
    '2025-01-01/2025-10-24',
  ],
  [
    'a custom range',
    '2026-10-10/2026-10-19',
    '2026-10-24',
    '2026-09-30/2026-10-09',
  ],
])('the span before %s', (_, period, today, expected) => {
  expect(getPreviousPeriod(parsePeriod(period), today)).toEqual(
    parsePeriod(expected),
  );
});

test('a period splits into whole months and its partial ends', () => {
  expect(splitByMonths(parsePeriod('2026-01-15/2026-04-01'))).toEqual({
    wholeMonths: parsePeriod('2026-02-01/2026-03-31'),
    partialMonths: ['2026-01-15/2026-01-31', '2026-04-01/2026-04-01'].map(
      parsePeriod,
    ),
  });
});
