import {toMoney, type Cents} from '../../../domain/money';

/** The columns and joins that the payment and rejection lists share. The entry's alias is `f`. */
export const ENTRY_COLUMNS = `
  f.id, f.uuid, f.amount, g.uuid AS guideId, g.number AS guideNumber, g.patientName,
  a.uuid AS agreementId, a.payerName AS agreementName, b.uuid AS importBatchId`;

export const ENTRY_JOINS = `
  CROSS JOIN guides g ON g.id = f.guideId
  CROSS JOIN agreements a ON a.id = f.agreementId
  LEFT JOIN importBatches b ON b.id = f.importBatchId`;

export type EntryRow<Item> = Omit<Item, 'id' | 'amount'> & {
  id: number;
  uuid: string;
  amount: Cents;
  sortKey: string;
};

export const toEntryItem = <Row extends EntryRow<unknown>>({
  uuid,
  sortKey: _sortKey,
  ...row
}: Row) => ({...row, id: uuid, amount: toMoney(row.amount)});
