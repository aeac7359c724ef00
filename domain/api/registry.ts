import {z} from 'zod';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from './common';
import type {ColumnMap} from './statements';

const entrySchema = z.object({
  id: idSchema.optional(),
  active: z.boolean().default(true),
});

export const companySchema = entrySchema.extend({
  name: createTextSchema(120),
  taxId: createOptionalTextSchema(30),
});

export const doctorSchema = entrySchema.extend({
  name: createTextSchema(120),
  registryNumber: createTextSchema(30),
  specialty: createOptionalTextSchema(80),
  companyId: idSchema.nullish(),
});

export const agreementSchema = entrySchema.extend({
  payerName: createTextSchema(120),
  payerCode: createOptionalTextSchema(30),
  paymentTermDays: createIntegerSchema(0, 365),
  disputeTermDays: createIntegerSchema(1, 365).default(30),
});

interface RegistryEntry {
  id: string;
  orgId: string;
  active: boolean;
  /** True when other records reference the entry, which prevents its deletion. */
  inUse: boolean;
}

export interface Company extends RegistryEntry {
  name: string;
  taxId: string | null;
}

export interface Doctor extends RegistryEntry {
  name: string;
  registryNumber: string;
  specialty: string | null;
  companyId: string | null;
}

export interface Agreement extends RegistryEntry {
  payerName: string;
  payerCode: string | null;
  paymentTermDays: number;
  disputeTermDays: number;
  columnMap: ColumnMap | null;
}

export interface RegistryEntries {
  companies: Company;
  doctors: Doctor;
  agreements: Agreement;
}

export type RegistryKind = keyof RegistryEntries;
export type AnyRegistryEntry = RegistryEntries[RegistryKind];
export type RegistryRequest = z.input<
  typeof companySchema | typeof doctorSchema | typeof agreementSchema
>;
