import {randomUUID} from 'node:crypto';
import type {
  Difference,
  Hold,
  LineResult,
} from '../../../domain/matching/types';
import type {Cents} from '../../../domain/money';
import {normalizeText} from '../../../domain/text';
import type {Connection} from '../database/connection';
import type {ParsedLine} from './reader/parseLines';

/** What the evaluation of a line's group found. */
export interface LineOutcome {
  /** The row number of the group's first line. */
  groupNumber: number;
  matchGuideId: number | null;
  companyId: number | null;
  result: LineResult;
  difference: Difference | null;
  hold: Hold | null;
  /** 1 when the cause of `hold` ended after Apply, and the line only awaits the user's confirmation. */
  releasable: 0 | 1;
  /** The guide's open amount before posting. */
  openAmount: Cents;
  /** The number of the guide's payments and rejections before posting. */
  entryCount: number;
  /** The line's amounts after the user's decisions. */
  effectivePaid: Cents;
  effectiveRejected: Cents;
  /** The entries that the group posts, counted on its first line. */
  paymentCount: number;
  rejectionCount: number;
}

export interface StoredLine extends ParsedLine, LineOutcome {
  id: number;
  uuid: string;
  settled: 0 | 1;
}

const OUTCOME_COLUMNS: (keyof LineOutcome)[] = [
  'groupNumber',
  'matchGuideId',
  'companyId',
  'result',
  'difference',
  'hold',
  'releasable',
  'openAmount',
  'entryCount',
  'effectivePaid',
  'effectiveRejected',
  'paymentCount',
  'rejectionCount',
];
const PRINTED_COLUMNS: (keyof ParsedLine)[] = [
  'rowNumber',
  'guideNumber',
  'patientName',
  'procedureCode',
  'paidAmount',
  'rejectedAmount',
  'reasonCode',
  'reasonText',
  'paidOn',
];
const INSERTED_COLUMNS = [
  'uuid',
  'batchId',
  'unclear',
  'searchText',
  ...PRINTED_COLUMNS,
  ...OUTCOME_COLUMNS,
];

// JSON.parse builds 10,000 objects of this width faster than better-sqlite3 does.
const SELECT_LINES = `
  SELECT json_group_array(json_object(
    'unclear', json(iif(unclear, 'true', 'false')), 'decision', json(decision),
    ${['id', 'uuid', 'settled', ...PRINTED_COLUMNS, ...OUTCOME_COLUMNS].map(name => `'${name}', ${name}`).join()}
  )) AS linesJson FROM importLines l`;
const INSERT_LINE = `INSERT INTO importLines (${INSERTED_COLUMNS.join()}) VALUES (${INSERTED_COLUMNS.map(() => '?').join()})`;
const UPDATE_OUTCOME = `UPDATE importLines SET ${OUTCOME_COLUMNS.map(name => `${name} = @${name}`).join()} WHERE id = @id`;

/** The SQL expression for the DecisionKind that the line aliased `l` awaits, or NULL. */
export const LINE_KIND = `coalesce(l.hold, CASE WHEN l.difference = 'short'
  AND l.decision ->> 'ignored' IS NULL AND l.decision ->> 'rejectRest' IS NULL
  AND (SELECT openTotal FROM guides WHERE id = l.matchGuideId) > 0 THEN 'short' END)`;

/** Loads the lines of the batch `params.batchId` that meet the SQL `condition`, in file order. */
export const loadLines = <Params extends {batchId: number}>(
  db: Connection,
  condition: string,
  params: Params,
): StoredLine[] => {
  const {linesJson} = db.getRow<{linesJson: string}>(
    `${SELECT_LINES} WHERE batchId = @batchId AND ${condition}`,
    params,
  );
  const lines: StoredLine[] = JSON.parse(linesJson);
  return lines.sort((a, b) => a.id - b.id);
};

export const loadGroupLines = (
  db: Connection,
  batchId: number,
  groupNumbers: number[],
): StoredLine[] =>
  loadLines(db, 'groupNumber IN (SELECT value FROM json_each(@groupNumbers))', {
    batchId,
    groupNumbers: JSON.stringify(groupNumbers),
  });

/** A matched line is found by its guide's patient name. */
const buildSearchText = (line: ParsedLine, {matchGuideId}: LineOutcome) =>
  normalizeText(
    [
      line.guideNumber,
      matchGuideId === null ? line.patientName : null,
      line.procedureCode,
      line.reasonCode,
      line.reasonText,
    ].join(' '),
  );

/** Replaces a batch's lines. Their ids follow file order. */
export const replaceLines = (
  db: Connection,
  batchId: number,
  outcomes: [ParsedLine, LineOutcome][],
): void => {
  db.runStatement('DELETE FROM importLines WHERE batchId = @batchId', {
    batchId,
  });
  // Positional parameters bind faster than named ones, which matters at 10,000 rows of 26 columns.
  const statement = db.sqlite.prepare(INSERT_LINE);
  for (const [line, outcome] of outcomes.toSorted(
    ([a], [b]) => a.rowNumber - b.rowNumber,
  )) {
    statement.run(
      [
        randomUUID(),
        batchId,
        Number(line.unclear),
        buildSearchText(line, outcome),
      ],
      PRINTED_COLUMNS.map(name => line[name]),
      OUTCOME_COLUMNS.map(name => outcome[name]),
    );
  }
};

export const saveOutcomes = (
  db: Connection,
  outcomes: [StoredLine, LineOutcome][],
): void => {
  for (const [line, outcome] of outcomes) {
    if (OUTCOME_COLUMNS.some(name => line[name] !== outcome[name])) {
      db.runStatement(UPDATE_OUTCOME, Object.assign({id: line.id}, outcome));
    }
  }
};

/** Stores each line's decision, and the guide that it may have been linked to. */
export const saveDecisions = (db: Connection, lines: StoredLine[]): void => {
  for (const {id, decision, matchGuideId} of lines) {
    db.runStatement(
      'UPDATE importLines SET decision = @decision, matchGuideId = @matchGuideId WHERE id = @id',
      {id, matchGuideId, decision: JSON.stringify(decision)},
    );
  }
};
