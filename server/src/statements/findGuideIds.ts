import {groupByKey} from '../../../domain/collections';
import {
  findGuide,
  type NumberedGuide,
} from '../../../domain/matching/findGuide';
import {normalizeIdentifier} from '../../../domain/text';
import type {Connection} from '../database/connection';

/** Maps each of `printedNumbers` that names exactly one guide of the agreement to that guide's id. */
export const findGuideIds = (
  db: Connection,
  agreementId: number,
  printedNumbers: string[],
): Map<string, number> => {
  const numbers = [...new Set(printedNumbers)];
  // CROSS JOIN fixes the join order, so that each key is one index lookup.
  const candidates = db.getRows<
    NumberedGuide & {id: number; numberIndex: number}
  >(
    `SELECT k.key AS numberIndex, g.id, g.number, g.payerNumber
     FROM json_each(@keys) k CROSS JOIN guides g ON g.agreementId = @agreementId AND g.numberKey = k.value
     UNION ALL
     SELECT k.key, g.id, g.number, g.payerNumber
     FROM json_each(@keys) k CROSS JOIN guides g ON g.agreementId = @agreementId AND g.payerNumberKey = k.value
     WHERE g.numberKey <> k.value`,
    {agreementId, keys: JSON.stringify(numbers.map(normalizeIdentifier))},
  );
  const guideIds = new Map<string, number>();
  for (const [index, guides] of groupByKey(
    candidates,
    candidate => candidate.numberIndex,
  )) {
    const guide = findGuide(numbers[index], guides);
    if (guide) {
      guideIds.set(numbers[index], guide.id);
    }
  }
  return guideIds;
};
