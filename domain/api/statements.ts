import {z} from 'zod';
import type {IsoDate} from '../dates';
import type {ErrorDetail} from '../errors';
import type {SuggestionReason} from '../matching/suggestions';
import {
  DECISION_ACTIONS,
  DECISION_KINDS,
  LINE_RESULTS,
  type DecisionKind,
  type Difference,
  type Hold,
  type LineDecision,
  type LineResult,
} from '../matching/types';
import type {Money} from '../money';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  type ListTotal,
} from './common';
import type {GuideSummary} from './guides';
import {failWith} from './validation';

export const MAX_STATEMENT_BYTES = 5 * 1024 * 1024;
export const MAX_STATEMENT_LINES = 10_000;

export const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const DECIMAL_MARKS = [',', '.'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const BATCH_STATUSES = ['preview', 'applied', 'discarded'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

const columnNameSchema = createTextSchema(200);

const columnNamesSchema = z.object({
  guideNumber: columnNameSchema,
  paidAmount: columnNameSchema,
  rejectedAmount: columnNameSchema.optional(),
  reasonText: columnNameSchema.optional(),
  reasonCode: columnNameSchema.optional(),
  procedureCode: columnNameSchema.optional(),
  patientName: columnNameSchema.optional(),
  paidOn: columnNameSchema.optional(),
});

export const COLUMN_ROLES = columnNamesSchema.keyof().options;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const columnMapSchema = columnNamesSchema.extend({
  encoding: z.enum(ENCODINGS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});

export const uploadSchema = z.object({
  id: idSchema.optional(),
  agreementId: idSchema,
  fileName: createTextSchema(255),
  contentBase64: z.base64(),
  encoding: z.enum(ENCODINGS).optional(),
});

export const runSchema = z.object({
  columnMap: columnMapSchema,
  paidOn: dateSchema.optional(),
});
export const applySchema = z.object({paidOn: dateSchema.optional()});
export const undoSchema = z.object({
  /** Recorded on each voided entry. */
  reason: createTextSchema(200).default('Statement undone'),
});
export const readingQuerySchema = columnMapSchema.partial();

export const decisionSchema = z
  .object({
    action: z.enum(DECISION_ACTIONS),
    lineIds: z.array(idSchema).min(1).max(MAX_STATEMENT_LINES).optional(),
    /** Selects every line of this kind. With `lineIds`, it is the kind that those lines must still have. */
    kind: z.enum(DECISION_KINDS).optional(),
    guideId: idSchema.optional(),
    /** With `postAsRejected`, decides the guide's other unclear lines as paid in the same step. */
    othersArePaid: z.boolean().optional(),
  })
  .refine(({lineIds, kind}) => lineIds !== undefined || kind !== undefined, {
    ...failWith('invalid'),
    path: ['lineIds'],
  })
  .refine(({action, guideId}) => action !== 'link' || guideId !== undefined, {
    ...failWith('required'),
    path: ['guideId'],
  });

const batchFilterSchema = z.object({
  agreementId: idSchema.optional(),
  companyId: idSchema.optional(),
  /** `held` selects the applied batches that still hold lines. */
  status: z.enum([...BATCH_STATUSES, 'held']).optional(),
});

const lineFilterSchema = z.object({
  result: z.enum(LINE_RESULTS).optional(),
  kind: z.enum(DECISION_KINDS).optional(),
  q: z.string().max(120).optional(),
});

export const batchListQuerySchema = batchFilterSchema.extend(
  pageQuerySchema.shape,
);
export const lineListQuerySchema = lineFilterSchema.extend(
  pageQuerySchema.shape,
);
export const omittedGuideQuerySchema = pageQuerySchema.extend({
  /** Defaults to the batch's payment date. */
  dueTo: dateSchema.optional(),
});

export type ColumnMap = z.output<typeof columnMapSchema>;
export type UploadInput = z.output<typeof uploadSchema>;
export type RunInput = z.output<typeof runSchema>;
export type ApplyInput = z.output<typeof applySchema>;
export type UndoInput = z.output<typeof undoSchema>;
export type DecisionInput = z.output<typeof decisionSchema>;
export type BatchFilter = z.output<typeof batchFilterSchema>;
export type BatchListQuery = z.output<typeof batchListQuerySchema>;
export type LineFilter = z.output<typeof lineFilterSchema>;
export type LineListQuery = z.output<typeof lineListQuerySchema>;
export type OmittedGuideQuery = z.output<typeof omittedGuideQuerySchema>;

export interface LineTotals {
  paid: Money;
  rejected: Money;
}

export interface BatchSummary {
  rowCount: number;
  /** The lines that carry a payment date of their own. */
  datedRowCount: number;
  skippedRowCount: number;
  counts: Record<LineResult, number>;
  totals: LineTotals;
  totalsByResult: Record<LineResult, LineTotals>;
  /** `totals.paid` = posted + held + ignored. Before Apply, `posted` is what it would post. */
  balance: {
    posted: Money;
    held: Money;
    ignored: Money;
    /** The part of `ignored` that is posted as rejections instead. */
    reclassified: Money;
  };
  /** The lines that await a decision, in evaluation order. */
  undecided: ({kind: DecisionKind; count: number} & LineTotals)[];
  paymentCount: number;
  rejectionCount: number;
}

export interface Batch extends BatchSummary {
  id: string;
  agreementId: string;
  agreementName: string;
  fileName: string;
  status: BatchStatus;
  createdAt: string;
  createdBy: string | null;
  createdByName: string;
  appliedAt: string | null;
  appliedByName: string | null;
  discardedAt: string | null;
  discardedByName: string | null;
  columns: string[];
  columnMap: Partial<ColumnMap>;
  /** False while `columnMap` is a guess that the user has not confirmed. */
  isMappingSaved: boolean;
  /** The first rows under the header, with one cell for each of `columns`. */
  preview: string[][];
  /** Null until the batch has been run. */
  paidOn: IsoDate | null;
  /** Paid plus rejected, unsigned. In a list, it counts only the filtered company's lines. */
  held: ListTotal;
}

export interface PrintedLine {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  guideNumber: string;
  patientName: string | null;
  procedureCode: string | null;
  paidAmount: Money;
  rejectedAmount: Money;
  reasonCode: string | null;
  reasonText: string | null;
  paidOn: IsoDate | null;
}

/** How a batch's file reads under a mapping that has not been run. */
export interface Reading {
  columns: {name: string; sample: string}[];
  guessedMap: Partial<ColumnMap>;
  /** The roles whose mapped column is not in the file. */
  missingRoles: ColumnRole[];
  /** Null when a required column is unmapped or there is an `error`. */
  content: {
    firstLines: PrintedLine[];
    rowCount: number;
    totals: LineTotals;
  } | null;
  /** The error that Run would answer with. */
  error: ErrorDetail | null;
}

export interface BatchLine extends PrintedLine {
  id: string;
  batchId: string;
  matchGuideId: string | null;
  result: LineResult;
  difference: Difference | null;
  hold: Hold | null;
  decision: LineDecision;
}

export interface Suggestion {
  guide: GuideSummary;
  reasons: SuggestionReason[];
}

/** The lines that are evaluated together: those of one guide, or of one unknown number. */
export interface LineGroup {
  id: string;
  lines: BatchLine[];
  guide: GuideSummary | null;
  result: LineResult;
  difference: Difference | null;
  hold: Hold | null;
  /** The cause of `hold` ended after Apply, so the action `post` now posts the lines. */
  isReleasable: boolean;
  totals: LineTotals;
  /** The guide's open amount when the lines were evaluated. */
  openAmount: Money;
  /** What `rejectRest` rejects, or rejected. */
  shortfall: Money;
  suggestions: Suggestion[];
  /** For a `duplicate` hold, the lines that are likely new. */
  unpostedLineIds: string[];
}

export type SkipReason = 'title' | 'header' | 'total' | 'heading';

export interface SkippedRow {
  id: string;
  rowNumber: number;
  reason: SkipReason;
  text: string;
}
