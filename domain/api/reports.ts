import {z} from 'zod';
import type {Money} from '../money';
import type {Reason} from '../reasons';
import {dateSchema, idSchema} from './common';
import {failWith} from './validation';

export const FIGURES = ['received', 'open', 'billed', 'rejected'] as const;
export type Figure = (typeof FIGURES)[number];

export const reportQuerySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    companyId: idSchema.optional(),
    agreementId: idSchema.optional(),
  })
  .refine(({from, to}) => from <= to, {
    ...failWith('invalid_period'),
    path: ['to'],
  });

export type ReportQuery = z.output<typeof reportQuerySchema>;

export interface Figures {
  billed: Money;
  received: Money;
  rejected: Money;
  rejectionRate: number | null;
}

export interface AgreementFigures extends Figures {
  agreementId: string;
  payerName: string;
}

export interface DoctorFigures extends Figures {
  doctorId: string;
  doctorName: string;
}

export interface ProcedureFigures extends Figures {
  procedureCode: string;
  description: string;
}

export interface Report<Row> {
  rows: Row[];
  totals: Figures;
}

export interface ReasonTotal extends Reason {
  /** Filters `GET /rejections` to this reason. */
  reasonKey: string;
  count: number;
  amount: Money;
}
