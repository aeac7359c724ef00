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
import {updateRollups} from '../rollups/updateRollups';
import type {Scope} from '../scope';
import type {StoredLedger} from './types';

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
    db.runStatement('DELETE FROM paymentShares WHERE paymentId = @id', {
      id: payment.id,
    });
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

const saveLedger = (
  db: Connection,
  scope: Scope,
  ledger: StoredLedger,
): void => {
  const totals = calculateTotals(ledger);
  const status = deriveStatus(ledger, totals);
  const {guideId, submittedAt, submittedOn, dueDate} = ledger;
  db.runStatement(
    `UPDATE guides SET
       status = @status, submittedAt = @submittedAt, submittedOn = @submittedOn, dueDate = @dueDate,
       billedTotal = @billed, receivedTotal = @received, rejectedTotal = @rejected,
       recoveredTotal = @recovered, wonUnpaidTotal = @wonUnpaid, openTotal = @open,
       version = version + 1, updatedAt = @now
     WHERE id = @guideId`,
    {
      ...totals,
      guideId,
      status,
      submittedAt,
      submittedOn,
      dueDate,
      now: scope.now,
    },
  );
  saveAllocation(db, ledger, allocateToItems(ledger, totals));
  savePreviousPaymentDates(db, ledger);
  saveRejectionStates(db, ledger, totals);
  saveEvents(db, scope, ledger, status);
};

/**
 * The only way to write to guides. Applies `change` to each ledger, then derives and stores its
 * totals, status and item allocation, records its events, increments its version and updates the
 * rollups. A ledger that gains no event is left as it is. Load the ledgers again before another write.
 */
export const changeLedgers = (
  db: Connection,
  scope: Scope,
  ledgers: StoredLedger[],
  change: (ledger: StoredLedger, index: number) => void,
): void =>
  updateRollups(
    db,
    ledgers.map(ledger => ledger.guideId),
    () =>
      ledgers.forEach((ledger, index) => {
        change(ledger, index);
        if (ledger.pendingEvents.length > 0) {
          saveLedger(db, scope, ledger);
        }
      }),
  );
