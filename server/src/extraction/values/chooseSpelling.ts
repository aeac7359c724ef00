import {distance} from 'fastest-levenshtein';
import {sumBy} from '../../../../domain/money';
import {normalizeText} from '../../../../domain/text';
import {findMaximum} from '../statistics';
import {countDifferences} from './alignWords';
import {COMMON_NAMES} from './commonNames';

/** The readings of one word. PP-OCR is the better at letters, and only Tesseract has diacritics. */
export interface WordReadings {
  paddle: string[];
  tesseract: string[];
}

export interface Spelling {
  text: string;
  isConfirmed: boolean;
}

const countDiacritics = (text: string) =>
  text.normalize('NFD').length - text.length;

const findConsensus = (candidates: string[], readings = candidates) =>
  findMaximum(
    candidates,
    candidate => -sumBy(readings, reading => distance(candidate, reading)),
  ) ?? '';

/** Whether a PP-OCR reading equals `text`, apart from the letters that it has no class for. */
const isSupportedByPaddle = (text: string, {paddle}: WordReadings) =>
  paddle.some(
    reading =>
      reading.length === text.length &&
      [...text].every(
        (letter, index) =>
          countDiacritics(letter) > 0 ||
          countDifferences(letter, reading[index]) === 0 ||
          /^[Iil]{2}$/.test(letter + reading[index]),
      ),
  );

export const chooseWordSpelling = (readings: WordReadings): Spelling => {
  const {paddle, tesseract} = readings;
  const supported = tesseract.filter(text =>
    isSupportedByPaddle(text, readings),
  );
  const text = findConsensus(
    supported.length > 0 ? supported : [...paddle, ...tesseract],
  );
  return {
    text,
    isConfirmed:
      supported.length > 1 && supported.every(other => other === text),
  };
};

const copyCase = (name: string, readings: string[]) => {
  const letters = readings.join('');
  if (letters.replace(/\P{Lu}/gu, '').length > 0.6 * letters.length) {
    return name.toUpperCase();
  }
  const isLowercaseParticle =
    name.length <= 3 && /^\p{Ll}/u.test(findConsensus(readings));
  return isLowercaseParticle
    ? name
    : name.charAt(0).toUpperCase() + name.slice(1);
};

/** Like chooseWordSpelling, but a common name settles the diacritics and the engines' disagreements. */
export const chooseNameSpelling = (readings: WordReadings): Spelling => {
  const spelling = chooseWordSpelling(readings);
  const allReadings = [...readings.paddle, ...readings.tesseract];
  const keys = allReadings.map(normalizeText);
  const key = findConsensus([...COMMON_NAMES.keys()], keys);
  const voteCount = keys.filter(other => other === key).length;
  const isNear = keys.some(other => distance(key, other) <= key.length / 3);
  const isRareName =
    countDifferences(spelling.text, key) > 0 &&
    (spelling.isConfirmed ||
      keys.filter(other => other === normalizeText(spelling.text)).length >
        keys.length / 2);
  if (!isNear || isRareName) {
    return {...spelling, text: copyCase(spelling.text, allReadings)};
  }
  const accentedName = COMMON_NAMES.get(key) ?? key;
  const hasDiacritics = allReadings.some(text => countDiacritics(text) > 0);
  // Many payers print names without diacritics, which a clear reading preserves.
  const isPrintedPlain = !hasDiacritics && voteCount > keys.length / 2;
  const hasRival = keys.some(other => other !== key && COMMON_NAMES.has(other));
  const areDiacriticsCertain =
    accentedName === key || hasDiacritics || voteCount === keys.length;
  return {
    text: copyCase(isPrintedPlain ? key : accentedName, allReadings),
    isConfirmed: voteCount >= 2 && !hasRival && areDiacriticsCertain,
  };
};
