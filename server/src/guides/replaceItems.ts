import {v7 as createUuid} from 'uuid';
import type {GuideItemInput} from '../../../domain/api/guides';
import {createFieldError} from '../../../domain/errors';
import {assertItemsCoverPostedMoney} from '../../../domain/ledger/assertions';
import {MAX_CENTS, sumBy} from '../../../domain/money';
import type {Connection} from '../database/connection';
import type {StoredItem, StoredLedger} from '../ledger/types';

/** Replaces the guide's items with `inputs`. An input with an existing item's id updates that item. */
export const replaceItems = (
  db: Connection,
  ledger: StoredLedger,
  inputs: GuideItemInput[],
): void => {
  const {guideId} = ledger;
  const existingItems = db.getRows<{id: number; uuid: string}>(
    'SELECT id, uuid FROM guideItems WHERE guideId = @guideId',
    {guideId},
  );
  const items = inputs.map((input, position) => ({
    ...input,
    id: existingItems.find(item => item.uuid === input.id)?.id ?? null,
    uuid: input.id ?? createUuid(),
    total: input.quantity * input.unitPrice,
    guideId,
    position,
  }));

  const billed = sumBy(items, item => item.total);
  if (new Set(items.map(item => item.uuid)).size < items.length) {
    throw createFieldError('items', 'invalid');
  }
  if (billed > MAX_CENTS) {
    throw createFieldError('items', 'amount_too_large');
  }
  assertItemsCoverPostedMoney(ledger, items);
  if (billed === 0 && ledger.submittedOn !== null) {
    throw createFieldError('items', 'items_required');
  }

  for (const {id} of existingItems) {
    if (!items.some(item => item.id === id)) {
      db.runStatement('DELETE FROM guideItems WHERE id = @id', {id});
    }
  }
  ledger.items = items.map(item =>
    db.getRow<StoredItem>(
      `INSERT INTO guideItems (id, uuid, guideId, position, procedureCode, description, quantity, unitPrice)
       VALUES (@id, @uuid, @guideId, @position, @procedureCode, @description, @quantity, @unitPrice)
       ON CONFLICT (id) DO UPDATE SET position = @position, procedureCode = @procedureCode,
         description = @description, quantity = @quantity, unitPrice = @unitPrice
       RETURNING id, procedureCode, total, rejectedTotal`,
      item,
    ),
  );
};
