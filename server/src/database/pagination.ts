import {z} from 'zod';
import type {Page} from '../../../domain/api/common';
import {createFieldError} from '../../../domain/errors';

const cursorSchema = z.object({
  sortKey: z.string().default(''),
  id: z.int(),
});

/** The keyset position of a page's last row. `sortKey` is empty for lists ordered by id. */
export type Cursor = z.output<typeof cursorSchema>;

export const decodeCursor = (
  cursor: string | undefined,
): Cursor | undefined => {
  if (!cursor) {
    return undefined;
  }
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldError('cursor', 'invalid');
  }
};

/** Builds a page from `rows` queried with `LIMIT @limit + 1`; the extra row signals a next page. */
export const createPage = <Row extends {id: number; sortKey?: string}, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
): Page<Item> => {
  const items = rows.slice(0, limit).map(toItem);
  if (rows.length <= limit) {
    return {items, nextCursor: null};
  }
  const {sortKey, id} = rows[limit - 1];
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify({sortKey, id})).toString(
      'base64url',
    ),
  };
};
