import path from 'node:path';
import {createWorker, OEM, PSM} from 'tesseract.js';
import {toSharp, type InkImage} from '../image/inkImage';

/** Reads one line with Tesseract, which has the Portuguese diacritics that PP-OCR lacks. */
export type PortugueseRecognizer = (line: InkImage) => Promise<string>;

// Without `langPath`, tesseract.js downloads the model from a CDN.
const LANGUAGE_DIRECTORY = path.join(
  path.dirname(require.resolve('@tesseract.js-data/por')),
  '4.0.0_best_int',
);

export const loadPortugueseRecognizer =
  async (): Promise<PortugueseRecognizer> => {
    const worker = await createWorker('por', OEM.LSTM_ONLY, {
      langPath: LANGUAGE_DIRECTORY,
      cacheMethod: 'none',
    });
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_LINE,
      user_defined_dpi: '300',
    });
    return async line => {
      const {data} = await worker.recognize(
        await toSharp(line).negate().png().toBuffer(),
      );
      return data.text.trim();
    };
  };
