import type {IsoDate} from '../dates';
import type {Totals} from './totals';
import type {
  GuideStatus,
  Ledger,
  LedgerRejection,
  RejectionState,
} from './types';

/** The statuses in which a guide becomes overdue after its due date. */
export const UNRESOLVED_STATUSES: readonly GuideStatus[] = [
  'submitted',
  'partial',
  'denied',
  'disputed',
];

export const deriveRejectionState = (
  rejection: LedgerRejection,
  totals: Totals,
): RejectionState => {
  if (rejection.voidedAt !== null) {
    return 'voided';
  }
  const latestDispute = rejection.disputes.at(-1);
  if (latestDispute) {
    return latestDispute.status === 'open' ? 'disputed' : latestDispute.status;
  }
  if (totals.recovered === totals.rejected) {
    return 'recovered';
  }
  return rejection.acceptedAt === null ? 'pending' : 'accepted';
};

export const deriveStatus = (ledger: Ledger, totals: Totals): GuideStatus => {
  if (ledger.submittedOn === null) {
    return 'draft';
  }
  const states = ledger.rejections.map(rejection =>
    deriveRejectionState(rejection, totals),
  );
  if (states.includes('disputed')) {
    return 'disputed';
  }
  if (totals.received >= totals.billed) {
    return 'paid';
  }
  if (totals.open === 0 && !states.includes('pending')) {
    return 'closed';
  }
  if (totals.rejected === totals.billed) {
    return 'denied';
  }
  return totals.received + totals.rejected > 0 ? 'partial' : 'submitted';
};

export const isOverdue = (
  {status, dueDate}: {status: GuideStatus; dueDate: IsoDate | null},
  today: IsoDate,
): boolean =>
  dueDate !== null && today > dueDate && UNRESOLVED_STATUSES.includes(status);
