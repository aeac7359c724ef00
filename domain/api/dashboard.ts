import type {AgeBucket, DueWindow} from '../aging';
import type {IsoDate, Period} from '../dates';
import type {Money} from '../money';
import type {ListTotal} from './common';
import type {
  AgreementFigures,
  DoctorFigures,
  Figures,
  ProcedureFigures,
  ReasonTotal,
} from './reports';

export interface MonthFigures extends Figures {
  /** YYYY-MM. */
  month: string;
  /** So much of the month's billing is still open that its rejection rate is provisional. */
  awaitingStatements: boolean;
}

/** How a payer behaved over the trend's twelve months. */
export interface PayerBehavior {
  agreementId: string;
  payerName: string;
  paymentTermDays: number;
  /** Mean days from submission to a guide's first payment. */
  daysToPay: number | null;
  rejectionRate: number | null;
  lastStatementOn: IsoDate | null;
}

/** Work that is pending today, regardless of the period. */
export interface Attention {
  rejectionsToDispute: ListTotal & {expiringCount: number};
  latePayments: ListTotal;
  wonUnpaid: ListTotal;
  drafts: ListTotal;
  heldLines: ListTotal;
}

export interface Dashboard extends Figures {
  /** The date that ages and deadlines were computed for. */
  today: IsoDate;
  hasGuides: boolean;
  billedCount: number;
  open: Money;
  openCount: number;
  late: Money;
  recovered: Money;
  netLoss: Money;
  previous: Period & {received: Money};
  /** Divides `billed`. */
  billing: {received: Money; open: Money; rejected: Money};
  aging: Record<AgeBucket, Money>;
  due: Record<DueWindow, Money>;
  attention: Attention;
  byAgreement: (AgreementFigures & {open: Money})[];
  monthly: MonthFigures[];
  topReasons: ReasonTotal[];
  payers: PayerBehavior[];
  /** Present when the query names an agreement. */
  breakdown?: {topProcedures: ProcedureFigures[]; byDoctor: DoctorFigures[]};
}
