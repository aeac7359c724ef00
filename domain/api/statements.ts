import {z} from 'zod';
import type {IsoDate} from '../dates';
import {
  LINE_RESULTS,
  type Difference,
  type Hold,
  type LineResult,
} from '../matching/types';
import type {Money} from '../money';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from './common';

export const MAX_STATEMENT_BYTES = 5 * 1024 * 1024;
export const MAX_STATEMENT_LINES = 10_000;

export const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const DECIMAL_MARKS = [',', '.'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const columnNameSchema = createTextSchema(200);

const columnNamesSchema = z.object({
  guideNumber: columnNameSchema,
  paidAmount: columnNameSchema,
  rejectedAmount: columnNameSchema.optional(),
  reasonText: columnNameSchema.optional(),
  reasonCode: columnNameSchema.optional(),
  procedureCode: columnNameSchema.optional(),
  patientName: columnNameSchema.optional(),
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
  contentBase64: z.string(),
  encoding: z.enum(ENCODINGS).optional(),
});

export const runSchema = z.object({
  columnMap: columnMapSchema,
  paidOn: dateSchema.optional(),
});
export const applySchema = z.object({paidOn: dateSchema.optional()});
export const lineListQuerySchema = pageQuerySchema.extend({
  result: z.enum(LINE_RESULTS).optional(),
});

export type ColumnMap = z.output<typeof columnMapSchema>;
export type UploadInput = z.output<typeof uploadSchema>;
export type RunInput = z.output<typeof runSchema>;
export type ApplyInput = z.output<typeof applySchema>;
export type LineListQuery = z.output<typeof lineListQuerySchema>;

export type BatchStatus = 'preview' | 'applied' | 'discarded';

export interface Batch {
  id: string;
  agreementId: string;
  agreementName: string;
  fileName: string;
  status: BatchStatus;
  createdAt: string;
  columns: string[];
  columnMap: Partial<ColumnMap>;
  /** The first rows under the header, with one cell for each of `columns`. */
  preview: string[][];
  /** Null until the batch has been run. */
  paidOn: IsoDate | null;
  rowCount: number;
  heldCount: number;
  counts: Record<LineResult, number>;
  totals: {paid: Money; rejected: Money};
}

export interface BatchLine {
  id: string;
  guideNumber: string;
  patientName: string | null;
  procedureCode: string | null;
  paidAmount: Money;
  rejectedAmount: Money;
  reasonCode: string | null;
  reasonText: string | null;
  matchGuideId: string | null;
  result: LineResult;
  difference: Difference | null;
  hold: Hold | null;
}
