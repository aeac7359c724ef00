import {distance} from 'fastest-levenshtein';
import {LOW_CONFIDENCE_THRESHOLD} from '../../../domain/api/attachments';
import {normalizeIdentifier, normalizeText} from '../../../domain/text';

/** An agreement with its ANS registry, or a doctor with the council number. */
export interface RegistryEntry {
  uuid: string;
  name: string;
  code: string | null;
}

interface PrintedIdentity {
  name?: string;
  code?: string;
  nameConfidence: number;
  codeConfidence: number;
}

type Similarity = 'same' | 'similar' | 'different' | 'unknown';

/** The confidence of a match, by the similarity of the code and then of the name. */
const CONFIDENCES: Record<Similarity, Record<Similarity, number>> = {
  same: {same: 0.99, similar: 0.97, unknown: 0.9, different: 0.6},
  similar: {same: 0.88, similar: 0.7, unknown: 0, different: 0},
  unknown: {same: 0.85, similar: 0.5, unknown: 0, different: 0},
  different: {same: 0.55, similar: 0.3, unknown: 0, different: 0},
};

const toWords = (name: string): string[] =>
  normalizeText(name)
    .replace(/^dra?\b/, '')
    .match(/[a-z0-9]+/g) ?? [];

const compareNames = (entryName: string, printedName = ''): Similarity => {
  const [shorter, longer] = [toWords(entryName), toWords(printedName)].sort(
    (a, b) => a.length - b.length,
  );
  if (shorter.length === 0) {
    return 'unknown';
  }
  const [a, b] = [shorter.join(''), longer.join('')];
  const errorRate = distance(a, b) / Math.max(a.length, b.length);
  if (errorRate === 0) {
    return 'same';
  }
  const isShortForm = shorter.every(word => longer.includes(word));
  return errorRate <= 0.2 || isShortForm ? 'similar' : 'different';
};

/** Reduces "CRM-SP 010.423" to "10423". */
const toDigits = (code?: string | null) =>
  normalizeIdentifier(code?.replace(/\D/g, '') ?? '');

const compareCodes = (
  entryCode: string | null,
  printedCode?: string,
): Similarity => {
  const [a, b] = [toDigits(entryCode), toDigits(printedCode)];
  if (!a || !b) {
    return 'unknown';
  }
  if (a === b) {
    return 'same';
  }
  return distance(a, b) === 1 ? 'similar' : 'different';
};

/** A doubtful reading can support a match, but cannot contradict one. */
const discountDoubt = (similarity: Similarity, confidence: number) =>
  similarity === 'different' && confidence < LOW_CONFIDENCE_THRESHOLD
    ? 'unknown'
    : similarity;

const scoreEntry = (entry: RegistryEntry, printed: PrintedIdentity): number => {
  const code = discountDoubt(
    compareCodes(entry.code, printed.code),
    printed.codeConfidence,
  );
  const name = discountDoubt(
    compareNames(entry.name, printed.name),
    printed.nameConfidence,
  );
  return CONFIDENCES[code][name];
};

/** Returns the entry that matches `printed` best, or undefined when none matches or two tie. */
export const findEntry = (
  entries: RegistryEntry[],
  printed: PrintedIdentity,
): {uuid: string; confidence: number} | undefined => {
  const [best, runnerUp] = entries
    .map(entry => ({uuid: entry.uuid, confidence: scoreEntry(entry, printed)}))
    .filter(({confidence}) => confidence > 0)
    .sort((a, b) => b.confidence - a.confidence);
  return best?.confidence === runnerUp?.confidence ? undefined : best;
};
