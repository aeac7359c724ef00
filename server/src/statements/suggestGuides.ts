import type {Suggestion} from '../../../domain/api/statements';
import {groupByKey} from '../../../domain/collections';
import {sumPaid, sumRejected} from '../../../domain/matching/effectiveLines';
import {
  listSimilarNumbers,
  MAX_SUGGESTION_COUNT,
  rankSuggestions,
  type CandidateGuide,
  type UnknownGuide,
} from '../../../domain/matching/suggestions';
import {normalizeIdentifier, normalizeText} from '../../../domain/text';
import type {Connection} from '../database/connection';
import {readGuideSummary} from '../guides/guideSummary';
import type {Scope} from '../scope';
import type {BatchRow} from './batches';
import {IS_OMITTED} from './omittedGuides';
import type {StoredLine} from './storedLines';

type CandidateRow = Omit<CandidateGuide, 'isSameAgreement'> & {
  id: number;
  agreementId: number;
};

const CANDIDATE_COLUMNS =
  'g.id, g.agreementId, g.number, g.payerNumber, g.patientName, g.openTotal';

/** The guide aliased `g` can take more money than the batch's own lines give it. */
const AWAITS_MONEY = `g.openTotal + g.wonUnpaidTotal > 0 AND NOT EXISTS (
  SELECT 1 FROM importLines WHERE matchGuideId = g.id AND batchId = @id AND difference IS NULL)`;

/** Finds the number under any agreement, and similar numbers under the batch's. */
const findByNumber = (db: Connection, batch: BatchRow, guideNumber: string) => {
  const params = {
    ...batch,
    key: normalizeIdentifier(guideNumber),
    similarKeys: JSON.stringify([...listSimilarNumbers(guideNumber).keys()]),
  };
  return ['numberKey', 'payerNumberKey'].flatMap(keyColumn =>
    db.getRows<CandidateRow>(
      `SELECT ${CANDIDATE_COLUMNS}
       FROM agreements a CROSS JOIN guides g ON g.agreementId = a.id AND g.${keyColumn} = @key
       WHERE a.orgId = @orgId
       UNION ALL
       SELECT ${CANDIDATE_COLUMNS}
       FROM json_each(@similarKeys) k CROSS JOIN guides g ON g.agreementId = @agreementId AND g.${keyColumn} = k.value
       WHERE ${AWAITS_MONEY}`,
      params,
    ),
  );
};

/** The agreement's submitted guides with money open, aliased `g`. */
const OPEN_GUIDES = `guides g INDEXED BY openGuidesBySubmission
  WHERE g.orgId = @orgId AND g.agreementId = @agreementId AND g.openTotal > 0`;

const findByPatient = (
  db: Connection,
  batch: BatchRow,
  unknownGuides: UnknownGuide[],
) => {
  const names = unknownGuides.flatMap(({patientName}) =>
    patientName ? normalizeText(patientName) : [],
  );
  // A guide's searchText starts with its normalized patient name.
  const rows =
    names.length === 0
      ? []
      : db.getRows<CandidateRow>(
          `SELECT ${CANDIDATE_COLUMNS} FROM ${OPEN_GUIDES}
       AND substr(g.searchText, 1, length(g.patientName)) IN (SELECT value FROM json_each(@names))
       AND ${AWAITS_MONEY}`,
          {...batch, names: JSON.stringify(names)},
        );
  return groupByKey(rows, row => normalizeText(row.patientName));
};

/** An amount identifies a guide only when few of the guides that the batch leaves out have it open. */
const findByAmount = (
  db: Connection,
  batch: BatchRow,
  unknownGuides: UnknownGuide[],
) =>
  groupByKey(
    db.getRows<CandidateRow>(
      `SELECT ${CANDIDATE_COLUMNS} FROM (
         SELECT json_group_array(g.id) AS guideIds FROM ${OPEN_GUIDES}
           AND g.openTotal IN (SELECT value FROM json_each(@amounts)) AND ${IS_OMITTED}
         GROUP BY g.openTotal HAVING count(*) <= ${MAX_SUGGESTION_COUNT}
       ) rare CROSS JOIN json_each(rare.guideIds) k CROSS JOIN guides g ON g.id = k.value`,
      {
        ...batch,
        amounts: JSON.stringify(unknownGuides.map(({amount}) => amount)),
      },
    ),
    row => row.openTotal,
  );

/** Maps the group number of each of the `lines`, which found no guide, to its likely guides. */
export const suggestGuides = (
  db: Connection,
  scope: Scope,
  batch: BatchRow,
  lines: StoredLine[],
): Map<number, Suggestion[]> => {
  if (lines.length === 0 || batch.status === 'discarded') {
    return new Map();
  }
  const unknownGuides = Array.from(
    groupByKey(lines, line => line.groupNumber),
    ([groupNumber, groupLines]) => ({
      groupNumber,
      guideNumber: groupLines[0].guideNumber,
      patientName: groupLines[0].patientName,
      amount: sumPaid(groupLines) + sumRejected(groupLines),
    }),
  );
  const guidesByPatient = findByPatient(db, batch, unknownGuides);
  const guidesByAmount = findByAmount(db, batch, unknownGuides);

  const findSuggestions = (unknown: UnknownGuide): Suggestion[] => {
    const rows = [
      ...findByNumber(db, batch, unknown.guideNumber),
      ...(guidesByPatient.get(normalizeText(unknown.patientName ?? '')) ?? []),
      ...(guidesByAmount.get(unknown.amount) ?? []),
    ];
    const candidates = new Map(
      rows.map(row => [
        row.id,
        {...row, isSameAgreement: row.agreementId === batch.agreementId},
      ]),
    );
    return rankSuggestions(unknown, [...candidates.values()]).map(
      ({guide, reasons}) => ({
        guide: readGuideSummary(db, scope, guide.id),
        reasons,
      }),
    );
  };
  return new Map(
    unknownGuides.map(unknown => [
      unknown.groupNumber,
      findSuggestions(unknown),
    ]),
  );
};
