import type {GuideEventType} from '../../../domain/api/guides';
import type {IsoDate} from '../../../domain/dates';
import type {
  Ledger,
  LedgerDispute,
  LedgerItem,
  LedgerPayment,
  LedgerRejection,
  RejectionState,
} from '../../../domain/ledger/types';
import type {Cents} from '../../../domain/money';

export interface StoredItem extends LedgerItem {
  rejectedTotal: Cents;
}

export interface StoredPayment extends LedgerPayment {
  id: number;
  paidOn: IsoDate;
  previousPaidOn: IsoDate | null;
  /** Posted during this write, so it has no stored item shares yet. */
  isNew: boolean;
}

export interface StoredDispute extends LedgerDispute {
  id: number;
  rejectionId: number;
}

export interface StoredRejection extends LedgerRejection {
  id: number;

  state: RejectionState;
  disputes: StoredDispute[];
}

export interface PendingEvent {
  type: GuideEventType;
  amount?: Cents;
  reason?: string;
}

/** A guide's ledger during one write: load it, then change it inside changeLedgers. */
export interface StoredLedger extends Ledger {
  guideId: number;
  agreementId: number;
  doctorId: number;
  companyId: number | null;
  version: number;
  serviceDate: IsoDate;
  /** Not loaded. A write sets these two only to change them. */
  submittedAt?: string | null;
  dueDate?: IsoDate | null;
  items: StoredItem[];
  payments: StoredPayment[];
  rejections: StoredRejection[];
  pendingEvents: PendingEvent[];
}
