import {
  allocateToItems,
  type Allocation,
} from '../../../domain/ledger/allocation';
import {
  deriveRejectionState,
  deriveStatus,
} from '../../../domain/ledger/status';
import {
  calculateTotals,
  excludeVoided,
  type Totals,
} from '../../../domain/ledger/totals';
import type {GuideStatus} from '../../../domain/ledger/types';
import type {Connection} from '../database/connection';
import {FACTS, ITEM_FACT} from '../rollups/facts';
import {updateRollups} from '../rollups/updateRollups';
import type {Scope} from '../scope';
import type {StoredLedger} from './types';

// SQLite rewrites every index on a column that SET names, even when its value stays the same. The
// columns that posting money cannot change are therefore set only by the writes that change them.
const buildUpdate = (extraAssignments: string) => `
  UPDATE guides SET ${extraAssignments}
    status = @status, receivedTotal = @received, rejectedTotal = @rejected, openTotal = @open,
    recoveredTotal = @recovered, wonUnpaidTotal = @wonUnpaid, version = version + 1, updatedAt = @now
  WHERE id = @guideId`;

const UPDATE_AFTER_POSTING = buildUpdate('');
const UPDATE_AFTER_EDIT = buildUpdate(
  'billedTotal = @billed, dueDate = coalesce(@dueDate, dueDate),',
);
const UPDATE_AFTER_SUBMISSION = buildUpdate(
  'billedTotal = @billed, dueDate = @dueDate, submittedOn = @submittedOn, submittedAt = @submittedAt,',
);

const chooseUpdate = ({submittedAt, pendingEvents}: StoredLedger) => {
  if (submittedAt !== undefined) {
    return UPDATE_AFTER_SUBMISSION;
  }
  const isEdit = pendingEvents.some(
    ({type}) => type === 'created' || type === 'edited',
  );
  return isEdit ? UPDATE_AFTER_EDIT : UPDATE_AFTER_POSTING;
};

const saveGuideRow = (
  db: Connection,
  {now}: Scope,
  ledger: StoredLedger,
  totals: Totals,
  status: GuideStatus,
) => {
  const {guideId, submittedOn, submittedAt = null, dueDate = null} = ledger;
  db.runStatement(
    chooseUpdate(ledger),
    Object.assign(
      {guideId, submittedOn, submittedAt, dueDate, status, now},
      totals,
    ),
  );
};

const saveAllocation = (
  db: Connection,
  ledger: StoredLedger,
  allocation: Allocation,
) => {
  ledger.items.forEach((item, index) => {
    const rejectedTotal = allocation.rejected[index];
    if (item.rejectedTotal !== rejectedTotal) {
      db.runStatement(
        'UPDATE guideItems SET rejectedTotal = @rejectedTotal WHERE id = @id',
        {id: item.id, rejectedTotal},
      );
    }
  });
  for (const payment of ledger.payments) {
    if (!payment.isNew) {
      db.runStatement(
        'DELETE FROM paymentShares WHERE paymentId = @id',
        payment,
      );
    }
    allocation.sharesByPayment.get(payment)?.forEach((amount, index) => {
      if (amount > 0) {
        db.runStatement(
          'INSERT INTO paymentShares (paymentId, itemId, amount) VALUES (@paymentId, @itemId, @amount)',
          {
            paymentId: payment.id,
            itemId: ledger.items[index].id,
            amount,
          },
        );
      }
    });
  }
};

const savePreviousPaymentDates = (db: Connection, ledger: StoredLedger) => {
  const payments = excludeVoided(ledger.payments).sort((a, b) =>
    a.paidOn.localeCompare(b.paidOn),
  );
  payments.forEach((payment, index) => {
    const previousPaidOn = index === 0 ? null : payments[index - 1].paidOn;
    if (payment.previousPaidOn !== previousPaidOn) {
      db.runStatement(
        'UPDATE payments SET previousPaidOn = @previousPaidOn WHERE id = @id',
        {id: payment.id, previousPaidOn},
      );
    }
  });
};

const saveRejectionStates = (
  db: Connection,
  ledger: StoredLedger,
  totals: Totals,
) => {
  for (const rejection of ledger.rejections) {
    const state = deriveRejectionState(rejection, totals);
    if (rejection.state !== state) {
      db.runStatement('UPDATE rejections SET state = @state WHERE id = @id', {
        id: rejection.id,
        state,
      });
    }
  }
};

const saveEvents = (
  db: Connection,
  {userId, now}: Scope,
  {guideId, pendingEvents}: StoredLedger,
  status: GuideStatus,
) => {
  for (const {type, amount = null, reason = null} of pendingEvents) {
    db.insertRow(
      `INSERT INTO guideEvents (guideId, type, status, amount, reason, authorId, createdAt)
       VALUES (@guideId, @type, @status, @amount, @reason, @userId, @now)`,
      {guideId, type, status, amount, reason, userId, now},
    );
  }
};

/** Derives and stores the guide's totals, status and item allocation, records its events and increments its version. */
const saveLedger = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
): void => {
  const totals = calculateTotals(ledger);
  const status = deriveStatus(ledger, totals);
  saveGuideRow(db, scope, ledger, totals, status);
  saveAllocation(db, ledger, allocateToItems(ledger, totals));
  savePreviousPaymentDates(db, ledger);
  saveRejectionStates(db, ledger, totals);
  saveEvents(db, scope, ledger, status);
};

/** Applies any `change` to one guide and saves it. Load the ledger again before another write. */
export const changeLedger = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
  change: (ledger: StoredLedger) => void,
): void =>
  updateRollups(db, [ledger.guideId], () => {
    change(ledger);
    saveLedger(db, scope, ledger);
  });

/**
 * Like changeLedger for many guides, where `change` may only post entries, void them or submit a
 * draft. A ledger that gains no event is left as it is.
 */
export const changeLedgers = (
  db: Connection,
  scope: Scope,
  ledgers: StoredLedger[],
  change: (ledger: StoredLedger, index: number) => void,
): void => {
  const guideIds = ledgers.map(ledger => ledger.guideId);
  const hasDrafts = ledgers.some(ledger => ledger.submittedOn === null);
  const affectedFacts = hasDrafts
    ? FACTS
    : FACTS.filter(fact => fact !== ITEM_FACT);

  const writeLedgers = () =>
    ledgers.forEach((ledger, index) => {
      change(ledger, index);
      if (ledger.pendingEvents.length > 0) {
        saveLedger(db, scope, ledger);
      }
    });
  updateRollups(db, guideIds, writeLedgers, affectedFacts);
};
