import {findLabels, type Form} from '../labels/recognizeForm';
import type {Role} from '../labels/vocabulary';
import {markDoubtful, type Reading} from '../reading';
import type {ValueReader} from '../values/readValues';
import {locateValue} from './locateValue';

const RELIABLE_LABEL_SIMILARITY = 0.6;
/** A label whose similarity is this much lower than the best one's belongs to another box. */
const MAX_SIMILARITY_DROP = 0.1;

/** Returns the candidates for the value that the label with `role` marks, from the likeliest. */
export const readField = async <Value>(
  form: Form,
  role: Role,
  readValue: ValueReader<Value>,
): Promise<Reading<Value>[]> => {
  const labels = findLabels(form, role).filter(
    ({similarity}, _index, [best]) =>
      similarity >= best.similarity - MAX_SIMILARITY_DROP,
  );
  for (const label of labels) {
    for (const area of locateValue(form, label)) {
      const candidates = await readValue(form, area);
      if (candidates.length > 0) {
        return label.similarity < RELIABLE_LABEL_SIMILARITY
          ? candidates.map(markDoubtful)
          : candidates;
      }
    }
  }
  return [];
};
