import {z} from 'zod';
import {MAX_CENTS, toCents, type Money} from '../money';
import {removeZeroWidthCharacters} from '../text';
import {failWith} from './validation';

export const MAX_PAGE_SIZE = 200;

export const idSchema = z.guid().toLowerCase();

const trimmedTextSchema = z
  .string()
  .overwrite(removeZeroWidthCharacters)
  .trim();

export const createTextSchema = (maxLength: number) =>
  trimmedTextSchema.min(1).max(maxLength);

/** A missing, null or blank value becomes null. */
export const createOptionalTextSchema = (maxLength: number) =>
  trimmedTextSchema
    .max(maxLength)
    .nullish()
    .transform(text => text || null);

/** Accepts a number, or its digits as sent by a query string or a text field. */
export const createIntegerSchema = (min: number, max: number) =>
  z
    .union([z.number(), z.string()])
    .refine(
      value =>
        /^\d+$/.test(String(value)) &&
        Number(value) >= min &&
        Number(value) <= max,
      failWith('out_of_range', {min, max}),
    )
    .transform(Number);

export const amountSchema = z
  .string()
  .refine(text => !text.startsWith('-'), failWith('negative_amount'))
  .refine(text => /^\d+(\.\d{1,2})?$/.test(text), failWith('invalid_amount'))
  .refine(text => toCents(text) <= MAX_CENTS, failWith('amount_too_large'))
  .transform(toCents);

export const positiveAmountSchema = amountSchema.refine(
  cents => cents > 0,
  failWith('zero_amount'),
);

export const dateSchema = z
  .string()
  .refine(
    text => z.regexes.date.test(text) && text >= '1900' && text < '3000',
    failWith('invalid_date'),
  );

export const pageQuerySchema = z.object({
  limit: createIntegerSchema(1, MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(500).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ListTotal {
  count: number;
  amount: Money;
}

export interface PageWithTotal<Item> extends Page<Item> {
  total: ListTotal;
}
