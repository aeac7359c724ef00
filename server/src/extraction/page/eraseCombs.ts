import {cropImage, type InkImage} from '../image/inkImage';
import {dilateImage, keepLongStrokes} from '../image/morphology';
import {padRectangle} from '../image/rectangle';
import type {Comb} from './findCombs';

const TICK_RADIUS = 4;
const MARGIN = 6;

/** Removes the ticks and the horizontal lines of each comb, and leaves its characters. */
export const eraseCombs = (page: InkImage, combs: Comb[]): InkImage => {
  const data = page.data.slice();
  for (const comb of combs) {
    const area = padRectangle(comb, MARGIN);
    const lines = keepLongStrokes(
      dilateImage(cropImage(page, area), 'y', 1),
      'x',
      Math.floor(comb.cellWidth / 2),
    );
    for (let row = 0; row < lines.height; row++) {
      const rowStart = (area.top + row) * page.width;
      for (let column = 0; column < lines.width; column++) {
        data[rowStart + area.left + column] -=
          lines.data[row * lines.width + column];
      }
      for (const {x} of comb.ticks) {
        data.fill(
          0,
          rowStart + x - TICK_RADIUS,
          rowStart + x + TICK_RADIUS + 1,
        );
      }
    }
  }
  return {...page, data};
};
