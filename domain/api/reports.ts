import {z} from 'zod';
import type {Money} from '../money';
import {dateSchema, idSchema} from './common';
import {failWith} from './validation';

export const FIGURES = ['billed', 'received', 'open', 'rejected'] as const;
export type Figure = (typeof FIGURES)[number];

export const reportQuerySchema = z
  .object({from: dateSchema, to: dateSchema, companyId: idSchema.optional()})
  .refine(({from, to}) => from <= to, {
    ...failWith('invalid_period'),
    path: ['to'],
  });

export type ReportQuery = z.output<typeof reportQuerySchema>;

export interface Figures extends Record<Figure, Money> {
  rejectionRate: number | null;
}

export interface AgreementFigures extends Figures {
  agreementId: string;
  payerName: string;
}

export interface Report<Row> {
  rows: Row[];
  totals: Figures;
}

export interface Dashboard extends Figures {
  hasGuides: boolean;
  byAgreement: AgreementFigures[];
}
