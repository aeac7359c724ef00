import {z} from 'zod';
import {isTimeZone} from '../dates';
import {createOptionalTextSchema, createTextSchema, idSchema} from './common';
import {failWith} from './validation';

export const DEFAULT_CURRENCY = 'BRL';
export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const organizationSchema = z.object({
  id: idSchema.optional(),
  name: createTextSchema(120),
  taxId: createOptionalTextSchema(30),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .default(DEFAULT_CURRENCY),
  timeZone: z
    .string()
    .refine(isTimeZone, failWith('invalid'))
    .default(DEFAULT_TIME_ZONE),
});

export type OrganizationRequest = z.input<typeof organizationSchema>;
export type OrganizationInput = z.output<typeof organizationSchema>;

export interface Organization {
  id: string;
  name: string;
  taxId: string | null;
  currency: string;
  timeZone: string;
  createdAt: string;
  /** The requesting user's role. */
  role: Role;
}
