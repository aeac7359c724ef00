import {findComponents} from '../image/components';
import {resizeImage, type InkImage} from '../image/inkImage';
import {getHeight, getWidth} from '../image/rectangle';
import {getMedian} from '../statistics';

const CHARACTER_THRESHOLD = 110;
const MIN_CHARACTER_PIXEL_COUNT = 40;
/** The median width of a character of about 10 points on a page that fills the photo. */
const MAX_CHARACTER_WIDTH = 17;

/** Shrinks a page with large print, such as a close-up, so that its letters are not taken for rules. */
export const limitTextSize = async (page: InkImage): Promise<InkImage> => {
  // The shorter side, because the page may still be turned.
  const characterWidths = findComponents(page, CHARACTER_THRESHOLD)
    .filter(
      ({pixelIndexes}) => pixelIndexes.length >= MIN_CHARACTER_PIXEL_COUNT,
    )
    .map(character => Math.min(getWidth(character), getHeight(character)));
  const scale =
    MAX_CHARACTER_WIDTH / (getMedian(characterWidths) ?? MAX_CHARACTER_WIDTH);
  return scale < 1
    ? resizeImage(
        page,
        Math.ceil(page.width * scale),
        Math.ceil(page.height * scale),
      )
    : page;
};
