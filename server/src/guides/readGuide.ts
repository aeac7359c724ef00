import type {Guide, GuideEvent, GuideItem} from '../../../domain/api/guides';
import {allocateToItems} from '../../../domain/ledger/allocation';
import {calculateTotals} from '../../../domain/ledger/totals';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {loadLedger} from '../ledger/loadLedger';
import type {StoredLedger} from '../ledger/types';
import type {Scope} from '../scope';
import {readGuideSummary} from './guideSummary';
import {readPayments, readRejections} from './readEntries';

type ItemRow = Pick<
  GuideItem,
  'id' | 'guideId' | 'procedureCode' | 'description' | 'quantity'
> & {unitPrice: Cents; total: Cents};
type EventRow = Omit<GuideEvent, 'amount'> & {amount: Cents | null};

const readItems = (db: Connection, ledger: StoredLedger): GuideItem[] => {
  const {open, rejected} = allocateToItems(ledger, calculateTotals(ledger));
  const rows = db.getRows<ItemRow>(
    `SELECT i.uuid AS id, g.uuid AS guideId, i.procedureCode, i.description, i.quantity, i.unitPrice, i.total
     FROM guideItems i JOIN guides g ON g.id = i.guideId
     WHERE i.guideId = @guideId ORDER BY i.position`,
    ledger,
  );
  return rows.map((row, index) => ({
    ...row,
    unitPrice: toMoney(row.unitPrice),
    total: toMoney(row.total),
    rejectedTotal: toMoney(rejected[index]),
    openTotal: toMoney(open[index]),
  }));
};

const readTimeline = (db: Connection, guideId: number): GuideEvent[] => {
  const rows = db.getRows<EventRow>(
    `SELECT e.type, e.status, e.amount, e.reason, u.name AS authorName, e.createdAt
     FROM guideEvents e JOIN users u ON u.id = e.authorId
     WHERE e.guideId = @guideId ORDER BY e.id`,
    {guideId},
  );
  return rows.map(row => ({
    ...row,
    amount: row.amount === null ? null : toMoney(row.amount),
  }));
};

export const readGuide = (
  db: Connection,
  scope: Scope,
  guideId: number,
): Guide => {
  const ledger = loadLedger(db, guideId);
  const {noteCount} = db.getRow<{noteCount: number}>(
    'SELECT count(*) AS noteCount FROM notes WHERE guideId = @guideId',
    {guideId},
  );
  return {
    ...readGuideSummary(db, scope, guideId),
    overpaidTotal: toMoney(calculateTotals(ledger).overpaid),
    noteCount,
    items: readItems(db, ledger),
    payments: readPayments(db, ledger),
    rejections: readRejections(db, ledger),
    timeline: readTimeline(db, guideId),
  };
};
