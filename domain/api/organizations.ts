import {z} from 'zod';
import {isTimeZone} from '../dates';
import {LANGUAGES} from '../languages';
import {normalizeText} from '../text';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import {failWith} from './validation';

export const DEFAULT_CURRENCY = 'BRL';
export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';
export const INVITE_LIFETIME_DAYS = 7;

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

const INVITE_STATUSES = ['pending', 'accepted', 'revoked'] as const;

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

/** `confirmName` must equal `organizationName`, ignoring case, accents and spacing. */
export const createDeletionSchema = (organizationName: string) =>
  z.object({
    confirmName: z
      .string()
      .refine(
        name => normalizeText(name) === normalizeText(organizationName),
        failWith('name_mismatch'),
      ),
  });

export const roleChangeSchema = z.object({role: z.enum(ROLES)});
export const newOwnerSchema = z.object({userId: createTextSchema(255)});

export const inviteSchema = z.object({
  id: idSchema.optional(),
  email: createTextSchema(254)
    .toLowerCase()
    .refine(email => z.regexes.email.test(email), failWith('invalid_email')),
  role: z.enum(ROLES),
  /** The language of the mail. */
  language: z.enum(LANGUAGES).default('en'),
});

export const inviteListQuerySchema = pageQuerySchema.extend({
  status: z.enum(INVITE_STATUSES).optional(),
});

export const inviteCodeSchema = z.object({
  code: createTextSchema(100).transform(code =>
    code.toUpperCase().replace(/[^A-Z0-9]/g, ''),
  ),
});

export type OrganizationRequest = z.input<typeof organizationSchema>;
export type OrganizationInput = z.output<typeof organizationSchema>;
export type InviteRequest = z.input<typeof inviteSchema>;
export type InviteInput = z.output<typeof inviteSchema>;
export type InviteListQuery = z.output<typeof inviteListQuerySchema>;

export interface Organization {
  id: string;
  name: string;
  taxId: string | null;
  currency: string;
  timeZone: string;
  createdAt: string;
  /** The currency is fixed while this is true. */
  hasGuides: boolean;
  /** The requesting user's role. */
  role: Role;
}

export interface Member {
  orgId: string;
  userId: string;
  name: string;
  email: string;
  role: Role;
  joinedAt: string;
}

/** An organization that must be handed over or deleted before its only owner's account is deleted. */
export interface SolelyOwnedOrganization {
  id: string;
  name: string;
  otherMembers: Member[];
}

export interface Invite {
  id: string;
  orgId: string;
  email: string;
  role: Role;
  /** An invite stays pending after `expiresAt`. */
  status: (typeof INVITE_STATUSES)[number];
  expiresAt: string;
}
