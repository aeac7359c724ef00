import {clearArea, cropImage, type InkImage} from '../image/inkImage';
import {dilateImage, keepLongStrokes} from '../image/morphology';
import {isOnSameRow, padRectangle} from '../image/rectangle';
import type {Comb} from './comb';

const TICK_RADIUS = 4;
const MARGIN = 6;
const COMMA_HEIGHT = 7;

const eraseHorizontalLines = (page: InkImage, comb: Comb) => {
  const area = padRectangle(comb, MARGIN);
  const lines = keepLongStrokes(
    dilateImage(cropImage(page, area), 'y', 1),
    'x',
    Math.floor(comb.cellWidth / 2),
  );
  for (let row = 0; row < lines.height; row++) {
    for (let column = 0; column < lines.width; column++) {
      page.data[(area.top + row) * page.width + area.left + column] -=
        lines.data[row * lines.width + column];
    }
  }
};

/** Removes the ticks and the horizontal lines of each comb, and leaves its characters. */
export const eraseCombs = (page: InkImage, combs: Comb[]): InkImage => {
  const erased = {...page, data: page.data.slice()};
  for (const comb of combs) {
    eraseHorizontalLines(erased, comb);
    for (const {x} of comb.ticks) {
      clearArea(
        erased,
        padRectangle({...comb, left: x, right: x + 1}, TICK_RADIUS, MARGIN),
      );
    }
    // The slash between a date's combs reads as a 1. A decimal comma is lower, and stays.
    const next = combs.find(
      other =>
        isOnSameRow(comb, other) &&
        other.left > comb.right &&
        other.left < comb.right + 0.8 * comb.cellWidth,
    );
    if (next) {
      clearArea(erased, {
        left: comb.right,
        top: comb.bottom - 0.8 * comb.cellWidth,
        right: next.left,
        bottom: comb.bottom - COMMA_HEIGHT,
      });
    }
  }
  return erased;
};
