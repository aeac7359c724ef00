import {sumBy} from '../../../../domain/money';
import {resizeImage, type InkImage} from '../image/inkImage';
import {loadCharacterClasses, loadModel} from './paddleModel';

/** The likely characters at one horizontal position. The empty string is the CTC blank. */
export type Frame = {character: string; probability: number}[];

/** Returns evenly spaced frames for an image of one line, after scaling its width by `stretch`. */
export type TextRecognizer = (
  line: InkImage,
  stretch: number,
) => Promise<Frame[]>;

const INPUT_HEIGHT = 48;
const MAX_FRAME_COUNT = 200;
const MIN_FRAME_COUNT = 2;
const FRAME_WIDTH = 8;
const MIN_PROBABILITY = 0.002;
/** On blurred text the model favors the blank, and drops characters. */
const BLANK_WEIGHT = 0.25;

const normalizeFrame = (frame: Frame): Frame => {
  const total = sumBy(frame, ({probability}) => probability);
  return frame.map(({character, probability}) => ({
    character,
    probability: probability / total,
  }));
};

export const loadTextRecognizer = async (): Promise<TextRecognizer> => {
  const runModel = await loadModel();
  // NFKC maps the model's full-width punctuation and digits to ASCII.
  const characters = (await loadCharacterClasses()).map(character =>
    character.normalize('NFKC'),
  );
  return async (line, stretch) => {
    const width = (line.width * stretch * INPUT_HEIGHT) / line.height;
    const frameCount = Math.min(
      MAX_FRAME_COUNT,
      Math.max(MIN_FRAME_COUNT, Math.round(width / FRAME_WIDTH)),
    );
    const output = await runModel(
      await resizeImage(line, frameCount * FRAME_WIDTH, INPUT_HEIGHT),
    );
    const frames = Array.from({length: frameCount}, (): Frame => []);
    for (let index = 0; index < output.length; index++) {
      if (output[index] >= MIN_PROBABILITY) {
        const character = characters[index % characters.length];
        frames[Math.floor(index / characters.length)].push({
          character,
          probability: output[index] * (character ? 1 : BLANK_WEIGHT),
        });
      }
    }
    return frames.map(normalizeFrame);
  };
};
