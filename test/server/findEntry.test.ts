import {LOW_CONFIDENCE_THRESHOLD} from '../../domain/api/attachments';
import {findEntry} from '../../server/src/attachments/findEntry';

const DOCTORS = [
  {uuid: 'helena', name: 'Dra. Helena Matos', code: 'CRM-SP 104233'},
  {uuid: 'joao-sp', name: 'João Araújo', code: '55210'},
  {uuid: 'joao-rj', name: 'João Araújo', code: '81777'},
];

const findDoctor = printed =>
  findEntry(DOCTORS, {nameConfidence: 0.95, codeConfidence: 0.95, ...printed});

test.each([
  ['a registry number with leading zeros', {code: '000104233'}, 'helena'],
  ['a name in capitals without its title', {name: 'HELENA MATOS'}, 'helena'],
  [
    'a full name and its number',
    {name: 'Helena Dias Matos', code: '104233'},
    'helena',
  ],
  [
    'the number of one of two namesakes',
    {name: 'JOAO ARAUJO', code: '81777'},
    'joao-rj',
  ],
])('%s is a reliable match', (_name, printed, expectedUuid) => {
  const {uuid, confidence} = findDoctor(printed);
  expect(uuid).toBe(expectedUuid);
  expect(confidence).toBeGreaterThanOrEqual(LOW_CONFIDENCE_THRESHOLD);
});

test.each([
  ['a known name with another number', {name: 'Helena Matos', code: '999999'}],
  ['a known number with another name', {name: 'Carlos Prado', code: '104233'}],
  ['a similar name alone', {name: 'Helena Matias'}],
])('%s is a doubtful match', (_name, printed) => {
  expect(findDoctor(printed).confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
});

test.each([
  ['an unknown doctor', {name: 'Carlos Prado', code: '104234'}],
  ['a name that two doctors share', {name: 'João Araújo'}],
  ['an empty reading', {}],
])('%s matches nobody', (_name, printed) => {
  expect(findDoctor(printed)).toBeUndefined();
});
