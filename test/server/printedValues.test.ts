import {LOW_CONFIDENCE_THRESHOLD} from '../../domain/api/attachments';
import {
  parseEnglishDate,
  parseTissDate,
} from '../../server/src/extraction/values/parseDates';
import {parseAmount} from '../../server/src/extraction/values/parseNumbers';

test.each([
  ['14032026', '2026-03-14'],
  ['140326', '2026-03-14'],
  ['114032026', '2026-03-14'],
  ['140320260810', '2026-03-14'],
  ['30022026', undefined],
  ['14032826', undefined],
])('the TISS date digits %s are %s', (digits, expected) => {
  expect(parseTissDate(digits)?.value).toBe(expected);
});

test.each([
  '2026-03-14',
  'March 14, 2026',
  '14 Mar 2026',
  '03/14/2026',
  '14/03/2026',
])('the English date %s is 2026-03-14', text => {
  expect(parseEnglishDate(text)).toEqual({value: '2026-03-14', confidence: 1});
});

test('an English date that is valid in both orders is highlighted', () => {
  expect(parseEnglishDate('03/04/2026').confidence).toBeLessThan(
    LOW_CONFIDENCE_THRESHOLD,
  );
});

test.each([
  ['1.003.28', true, 100_328],
  ['12820', true, 12_820],
  ['150', false, 15_000],
  ['1.500', false, 150_000],
])(
  'the amount %s with hasImpliedDecimals %s is %d cents',
  (text, hasImpliedDecimals, expected) => {
    expect(parseAmount(text, hasImpliedDecimals).value).toBe(expected);
  },
);
