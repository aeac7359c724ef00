import {sumBy} from '../../../../domain/money';
import type {Page} from '../page/scanPage';
import {findMaximum} from '../statistics';
import {CONSULTA_VOCABULARY} from './consultaVocabulary';
import {inferLabels} from './inferLabels';
import {
  createLabel,
  listWordings,
  measureSimilarity,
  type Label,
  type Wording,
} from './label';
import {ENGLISH_VOCABULARY, PORTUGUESE_VOCABULARY} from './plainVocabularies';
import {SADT_VOCABULARY} from './sadtVocabulary';
import {isSameCaption, splitCaptions, type Caption} from './splitCaptions';
import type {Role} from './vocabulary';

export interface Form extends Page {
  isBrazilian: boolean;
  /** From top to bottom. */
  labels: Label[];
}

const VOCABULARIES = [
  CONSULTA_VOCABULARY,
  SADT_VOCABULARY,
  ENGLISH_VOCABULARY,
  PORTUGUESE_VOCABULARY,
];
/** Numbered labels are tiny and often blurred, but their closed vocabulary tolerates more errors. */
const MIN_NUMBERED_SIMILARITY = 0.65;
const MIN_PLAIN_SIMILARITY = 0.72;
/** A match this weak is no label yet, but is evidence of the kind of form and of its label size. */
const MIN_HINT_SIMILARITY = 0.45;
const MIN_LABEL_COUNT = 3;

const matchLabels = (captions: Caption[], wordings: Wording[]): Label[] =>
  captions.flatMap(caption => {
    const wording = findMaximum(wordings, candidate =>
      measureSimilarity(caption, candidate),
    );
    return wording ? createLabel(caption, wording) : [];
  });

const isLegible = ({similarity, wording}: Label) =>
  similarity >=
  (wording.boxNumber ? MIN_NUMBERED_SIMILARITY : MIN_PLAIN_SIMILARITY);

/** Finds the labels of the kind of form that fits `page` best. Returns undefined when none fits. */
export const recognizeForm = (page: Page): Form | undefined => {
  const captions = page.lines.flatMap(splitCaptions);
  const best = findMaximum(
    VOCABULARIES.map(vocabulary => ({
      vocabulary,
      matches: matchLabels(captions, listWordings(vocabulary)).filter(
        ({similarity}) => similarity >= MIN_HINT_SIMILARITY,
      ),
    })),
    ({matches}) => sumBy(matches, ({similarity}) => similarity ** 3),
  );
  if (!best || best.matches.length < MIN_LABEL_COUNT) {
    return undefined;
  }
  const {vocabulary, matches} = best;
  const legible = matches.filter(isLegible);
  // The order of the boxes also tells apart labels that differ only in a misread number.
  const inferred = inferLabels(
    page.lines,
    captions,
    listWordings(vocabulary),
    matches,
  ).filter(
    label =>
      !legible.some(
        other =>
          isSameCaption(label, other) &&
          other.similarity > label.similarity + 0.02,
      ),
  );
  const labels = [
    ...inferred,
    ...legible.filter(
      label => !inferred.some(other => isSameCaption(label, other)),
    ),
  ];
  return {
    ...page,
    isBrazilian: vocabulary.isBrazilian,
    labels: labels.sort((a, b) => a.top - b.top),
  };
};

/** Returns the labels with `role`, from the most to the least specific match. */
export const findLabels = ({labels}: Form, role: Role): Label[] => {
  const getScore = ({similarity, letters}: Label) =>
    similarity + Math.min(letters.length, 12) / 80;
  return labels
    .filter(label => label.role === role)
    .sort((a, b) => getScore(b) - getScore(a));
};
