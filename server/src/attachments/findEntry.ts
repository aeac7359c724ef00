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

const CONFIDENCE = {both: 0.99, code: 0.9, name: 0.85, doubtful: 0.6, none: 0};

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
  return a === b ? 'same' : 'different';
};

const scoreEntry = (entry: RegistryEntry, printed: PrintedIdentity): number => {
  const name = compareNames(entry.name, printed.name);
  const code = compareCodes(entry.code, printed.code);
  const isCodeReliable = printed.codeConfidence >= LOW_CONFIDENCE_THRESHOLD;
  const isNameReliable = printed.nameConfidence >= LOW_CONFIDENCE_THRESHOLD;
  if (code === 'same') {
    if (name === 'same' || name === 'similar') {
      return CONFIDENCE.both;
    }
    const isContradicted = name === 'different' && isNameReliable;
    return isContradicted ? CONFIDENCE.doubtful : CONFIDENCE.code;
  }
  const isContradicted = code === 'different' && isCodeReliable;
  if (name === 'same') {
    return isContradicted ? CONFIDENCE.doubtful : CONFIDENCE.name;
  }
  return name === 'similar' ? CONFIDENCE.doubtful / 2 : CONFIDENCE.none;
};

/** Returns the entry that matches `printed` best, or undefined when none matches or two tie. */
export const findEntry = (
  entries: RegistryEntry[],
  printed: PrintedIdentity,
): {uuid: string; confidence: number} | undefined => {
  const [best, runnerUp] = entries
    .map(entry => ({uuid: entry.uuid, confidence: scoreEntry(entry, printed)}))
    .filter(({confidence}) => confidence > CONFIDENCE.none)
    .sort((a, b) => b.confidence - a.confidence);
  return best?.confidence === runnerUp?.confidence ? undefined : best;
};
