import {distance} from 'fastest-levenshtein';
import {sumBy} from '../../../../domain/money';
import type {Page} from '../page/scanPage';
import {findMaximum} from '../statistics';
import {CONSULTA_VOCABULARY} from './consultaVocabulary';
import {ENGLISH_VOCABULARY, PORTUGUESE_VOCABULARY} from './plainVocabularies';
import {SADT_VOCABULARY} from './sadtVocabulary';
import {splitCaptions, toLetters, type Caption} from './splitCaptions';
import type {Role, Vocabulary} from './vocabulary';

export interface Label extends Caption {
  role?: Role;
  /** From 0 to 1. */
  similarity: number;
}

export interface Form extends Page {
  isBrazilian: boolean;
  labels: Label[];
}

interface Wording {
  boxNumber: string;
  letters: string;
  role?: Role;
}

const VOCABULARIES = [
  CONSULTA_VOCABULARY,
  SADT_VOCABULARY,
  ENGLISH_VOCABULARY,
  PORTUGUESE_VOCABULARY,
];
/** Numbered labels are tiny and often blurred, but their closed vocabulary tolerates many errors. */
const MIN_NUMBERED_SIMILARITY = 0.48;
const MIN_PLAIN_SIMILARITY = 0.72;
const MIN_ROLE_COUNT = 3;

const measureSimilarity = (caption: Caption, wording: Wording): number => {
  const numberErrors = distance(caption.boxNumber, wording.boxNumber);
  const measureAgainst = (letters: string) =>
    1 -
    (numberErrors + distance(caption.letters, letters)) /
      (wording.boxNumber.length +
        Math.max(letters.length, caption.letters.length));
  // With the right box number, the first words of a label are enough.
  const canBeShortened =
    wording.boxNumber && numberErrors === 0 && caption.letters.length >= 4;
  return Math.max(
    measureAgainst(wording.letters),
    canBeShortened
      ? 0.95 * measureAgainst(wording.letters.slice(0, caption.letters.length))
      : 0,
  );
};

const matchLabels = (
  captions: Caption[],
  {definitions}: Vocabulary,
): Label[] => {
  const wordings = definitions.flatMap(([boxNumber, texts, role]) =>
    texts.split('|').map(text => ({
      boxNumber: String(boxNumber || ''),
      letters: toLetters(text),
      role,
    })),
  );
  return captions.flatMap(caption => {
    const wording = findMaximum(wordings, candidate =>
      measureSimilarity(caption, candidate),
    );
    const similarity = wording ? measureSimilarity(caption, wording) : 0;
    const minSimilarity = wording?.boxNumber
      ? MIN_NUMBERED_SIMILARITY
      : MIN_PLAIN_SIMILARITY;
    return similarity >= minSimilarity
      ? {...caption, role: wording?.role, similarity}
      : [];
  });
};

/** Finds the labels of the kind of form that fits `page` best. Returns undefined when none fits. */
export const recognizeForm = (page: Page): Form | undefined => {
  const captions = page.lines.flatMap(splitCaptions);
  const form = findMaximum(
    VOCABULARIES.map(vocabulary => ({
      ...page,
      isBrazilian: vocabulary.isBrazilian,
      labels: matchLabels(captions, vocabulary),
    })),
    ({labels}) => sumBy(labels, ({similarity}) => similarity ** 2),
  );
  const roles = new Set(form?.labels.flatMap(({role}) => role ?? []));
  return roles.size >= MIN_ROLE_COUNT ? form : undefined;
};

/** Returns the labels with `role`, from the most to the least specific match. */
export const findLabels = ({labels}: Form, role: Role): Label[] => {
  const getScore = ({similarity, letters}: Label) =>
    similarity + Math.min(letters.length, 12) / 80;
  return labels
    .filter(label => label.role === role)
    .sort((a, b) => getScore(b) - getScore(a));
};
