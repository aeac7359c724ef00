import {
  loadPortugueseRecognizer,
  type PortugueseRecognizer,
} from './portugueseRecognizer';
import {loadTextRecognizer, type TextRecognizer} from './textRecognizer';

export interface OcrEngine {
  recognizeText: TextRecognizer;
  recognizePortuguese: PortugueseRecognizer;
}

export const loadOcrEngine = async (): Promise<OcrEngine> => {
  const [recognizePortuguese, recognizeText] = await Promise.all([
    loadPortugueseRecognizer(),
    loadTextRecognizer(),
  ]);
  return {recognizeText, recognizePortuguese};
};
