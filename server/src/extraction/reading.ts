import {LOW_CONFIDENCE_THRESHOLD} from '../../../domain/api/attachments';

/** A value read from a photo, with a confidence from 0 to 1. */
export interface Reading<Value> {
  value: Value;
  confidence: number;
}

/** The confidence of a value that two independent sources agree on. */
export const CONFIRMED_CONFIDENCE = 0.95;
/** The highest confidence of a value that the user must review. */
export const DOUBTFUL_CONFIDENCE = 0.6;

export const isReliable = (reading?: Reading<unknown>): boolean =>
  (reading?.confidence ?? 0) >= LOW_CONFIDENCE_THRESHOLD;

export const markDoubtful = <Value>({
  value,
  confidence,
}: Reading<Value>): Reading<Value> => ({
  value,
  confidence: Math.min(confidence, DOUBTFUL_CONFIDENCE),
});

/** Sums the confidences of equal values, and sorts from the likeliest value. */
export const mergeReadings = <Value>(
  readings: Reading<Value>[],
): Reading<Value>[] => {
  const confidences = new Map<Value, number>();
  for (const {value, confidence} of readings) {
    confidences.set(value, (confidences.get(value) ?? 0) + confidence);
  }
  return [...confidences]
    .map(([value, confidence]) => ({value, confidence}))
    .sort((a, b) => b.confidence - a.confidence);
};
