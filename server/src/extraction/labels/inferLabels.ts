import {groupByKey} from '../../../../domain/collections';
import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getWidth,
  isOnSameRow,
  type Rectangle,
} from '../image/rectangle';
import {findMaximum, getMedian} from '../statistics';
import {createLabel, type Label, type Wording} from './label';
import type {TextLine} from '../page/scanPage';
import {isNumeric, type Caption} from './splitCaptions';

/** Text under a label or on a row with numbers is normally a value, unless it has this similarity. */
const MIN_SIMILARITY_AMONG_VALUES = 0.45;
/** The score of an illegible caption of the right width. */
const BASE_SCORE = 0.15;
/** Label widths within this log ratio of the expected width are equally plausible. */
const WIDTH_TOLERANCE = 0.2;

interface Alignment {
  score: number;
  labels: Label[];
}

const sortInReadingOrder = (captions: Caption[]): Caption[] => {
  const rows: Caption[][] = [];
  for (const caption of captions.toSorted(
    (a, b) => getCenterY(a) - getCenterY(b),
  )) {
    const row = rows.at(-1);
    if (
      row &&
      getCenterY(caption) - getMedian(row.map(getCenterY)) < getHeight(caption)
    ) {
      row.push(caption);
    } else {
      rows.push([caption]);
    }
  }
  return rows.flatMap(row => row.sort((a, b) => a.left - b.left));
};

const isDirectlyUnder = (caption: Rectangle, label: Rectangle) =>
  getHorizontalOverlap(caption, label) > 0 &&
  getCenterY(caption) > label.bottom &&
  caption.top - label.bottom < 1.5 * getHeight(label);

const getCharacterWidth = (label: Label) =>
  getWidth(label) / `${label.wording.boxNumber} - ${label.wording.text}`.length;

/**
 * Identifies blurred labels by their order, width and few legible letters: aligns the captions, in
 * reading order, with the boxes, in the order of their numbers (Needleman–Wunsch).
 */
export const inferLabels = (
  lines: TextLine[],
  captions: Caption[],
  wordings: Wording[],
  knownLabels: Label[],
): Label[] => {
  const numberedLabels = knownLabels.filter(({wording}) => wording.boxNumber);
  if (numberedLabels.length === 0) {
    return [];
  }
  const characterWidth = getMedian(numberedLabels.map(getCharacterWidth));
  const numericLines = lines.filter(({text}) => isNumeric(text));
  const valueLines = new Set(
    lines.filter(
      line =>
        numberedLabels.some(label => isDirectlyUnder(line, label)) ||
        numericLines.some(other => isOnSameRow(line, other)),
    ),
  );
  const scoreLabel = (label: Label) => {
    if (
      label.similarity < MIN_SIMILARITY_AMONG_VALUES &&
      valueLines.has(label.line)
    ) {
      return 0;
    }
    const widthError = Math.abs(
      Math.log(getCharacterWidth(label) / characterWidth),
    );
    return (
      BASE_SCORE +
      label.similarity -
      0.6 * Math.max(0, widthError - WIDTH_TOLERANCE)
    );
  };

  const boxes = groupByKey(
    wordings.filter(({boxNumber}) => boxNumber),
    ({boxNumber}) => boxNumber,
  );
  const orderedCaptions = sortInReadingOrder(captions);
  // Element `n` is the best alignment of the first `n` captions with the boxes so far.
  let alignments = new Array<Alignment>(captions.length + 1).fill({
    score: 0,
    labels: [],
  });
  for (const boxWordings of boxes.values()) {
    const previous = alignments;
    alignments = [previous[0]];
    for (const [index, caption] of orderedCaptions.entries()) {
      const matches = boxWordings
        .map(wording => createLabel(caption, wording))
        .map(label => ({
          score: previous[index].score + scoreLabel(label),
          labels: [...previous[index].labels, label],
        }));
      const options = [alignments[index], previous[index + 1], ...matches];
      alignments.push(findMaximum(options, ({score}) => score) ?? options[0]);
    }
  }
  return alignments[captions.length].labels;
};
