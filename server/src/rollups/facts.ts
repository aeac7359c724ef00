// The definition of every figure. The rollup tables, the sums over partial months and the lists
// behind each figure are all generated from these facts.

/** The dimensions that a rollup row keeps besides its organization, company, month and key. */
export type Grain = 'all' | 'agreement' | 'doctor' | 'agreementAndDoctor';

export const GRAINS: Record<
  Grain,
  {keepsAgreement: boolean; keepsDoctor: boolean}
> = {
  all: {keepsAgreement: false, keepsDoctor: false},
  agreement: {keepsAgreement: true, keepsDoctor: false},
  doctor: {keepsAgreement: false, keepsDoctor: true},
  agreementAndDoctor: {keepsAgreement: true, keepsDoctor: true},
};

const EVERY_GRAIN: Grain[] = [
  'all',
  'agreement',
  'doctor',
  'agreementAndDoctor',
];

/** In the SQL fragments, `f` is a row of `table`. */
export interface Fact<Measure extends string = string> {
  table: 'guides' | 'payments' | 'rejections';
  joins: string;
  condition: string;
  dateColumn: string;
  /** An index that starts with `orgId` and `dateColumn`. */
  dateIndex: string;
  /** An index that starts with `doctorId` and `dateColumn`. */
  doctorIndex?: string;
  /** The fact's own extra dimension. */
  key: string;
  /** Additive aggregates. Every fact has a positive `count`. */
  measures: Record<Measure | 'count', string>;
  rollupTable: string;
  /** The stored grains, coarsest first. */
  grains: Grain[];
}

/** A submitted guide's part of each figure that is dated by submission. */
export const GUIDE_AMOUNTS = {
  billed: 'f.billedTotal',
  rejected: 'f.rejectedTotal',
  recovered: 'f.recoveredTotal',
  netLoss: 'f.rejectedTotal - f.recoveredTotal',
  open: 'f.openTotal',
  settled: 'f.billedTotal - f.rejectedTotal - f.openTotal',
};

const SUBMITTED_GUIDES = {
  table: 'guides',
  joins: '',
  condition: 'f.submittedOn IS NOT NULL',
  dateColumn: 'f.submittedOn',
  dateIndex: 'guidesBySubmission',
  doctorIndex: 'guidesByDoctorAndSubmission',
  key: "''",
} as const;

const PAYMENTS = {
  table: 'payments',
  joins: '',
  condition: 'f.voidedAt IS NULL',
  dateColumn: 'f.paidOn',
  dateIndex: 'paymentsByDate',
  doctorIndex: 'paymentsByDoctor',
  key: "''",
} as const;

/** Every guide, drafts included, by service date and status. */
export const STATUS_FACT = {
  table: 'guides',
  joins: '',
  condition: 'TRUE',
  dateColumn: 'f.serviceDate',
  dateIndex: 'guidesByServiceDate',
  doctorIndex: 'guidesByDoctor',
  key: 'f.status',
  measures: {count: 'count(*)', billed: `sum(${GUIDE_AMOUNTS.billed})`},
  rollupTable: 'statusRollup',
  grains: EVERY_GRAIN,
} satisfies Fact;

export const SUBMISSION_FACT = {
  ...SUBMITTED_GUIDES,
  measures: {
    count: 'count(*)',
    billed: `sum(${GUIDE_AMOUNTS.billed})`,
    rejected: `sum(${GUIDE_AMOUNTS.rejected})`,
    rejectedCount: `sum(${GUIDE_AMOUNTS.rejected} > 0)`,
    recovered: `sum(${GUIDE_AMOUNTS.recovered})`,
    recoveredCount: `sum(${GUIDE_AMOUNTS.recovered} > 0)`,
    netLoss: `sum(${GUIDE_AMOUNTS.netLoss})`,
    netLossCount: `sum(${GUIDE_AMOUNTS.netLoss} > 0)`,
    open: `sum(${GUIDE_AMOUNTS.open})`,
    openCount: `sum(${GUIDE_AMOUNTS.open} > 0)`,
    settled: `sum(${GUIDE_AMOUNTS.settled})`,
    settledCount: `sum(${GUIDE_AMOUNTS.settled} > 0)`,
  },
  rollupTable: 'submissionRollup',
  grains: EVERY_GRAIN,
} satisfies Fact;

export const DUE_DATE_FACT = {
  ...SUBMITTED_GUIDES,
  condition: `${SUBMITTED_GUIDES.condition} AND ${GUIDE_AMOUNTS.open} > 0`,
  dateIndex: 'openGuidesBySubmission',
  doctorIndex: undefined,
  key: 'f.dueDate',
  measures: {count: 'count(*)', open: `sum(${GUIDE_AMOUNTS.open})`},
  rollupTable: 'dueDateRollup',
  grains: ['all', 'agreement'],
} satisfies Fact;

export const ITEM_FACT = {
  ...SUBMITTED_GUIDES,
  joins: 'CROSS JOIN guideItems i ON i.guideId = f.id',
  key: 'i.procedureCode',
  measures: {count: 'count(DISTINCT f.id)', billed: 'sum(i.total)'},
  rollupTable: 'itemRollup',
  grains: ['all', 'agreement'],
} satisfies Fact;

export const ITEM_REJECTION_FACT = {
  ...ITEM_FACT,
  condition: `${GUIDE_AMOUNTS.rejected} > 0 AND i.rejectedTotal > 0`,
  measures: {count: 'count(DISTINCT f.id)', rejected: 'sum(i.rejectedTotal)'},
  rollupTable: 'itemRejectionRollup',
} satisfies Fact;

export const PAYMENT_FACT = {
  ...PAYMENTS,
  measures: {
    count: 'count(*)',
    received: 'sum(f.amount)',
    firstPaymentCount: 'sum(f.previousPaidOn IS NULL)',
    firstPaymentDays: `sum(iif(f.previousPaidOn IS NULL AND f.paidOn > f.submittedOn,
      julianday(f.paidOn) - julianday(f.submittedOn), 0))`,
  },
  rollupTable: 'paymentRollup',
  grains: EVERY_GRAIN,
} satisfies Fact;

export const ITEM_PAYMENT_FACT = {
  ...PAYMENTS,
  joins:
    'CROSS JOIN paymentShares s ON s.paymentId = f.id CROSS JOIN guideItems i ON i.id = s.itemId',
  key: 'i.procedureCode',
  measures: {count: 'count(*)', received: 'sum(s.amount)'},
  rollupTable: 'itemPaymentRollup',
  grains: ['all', 'agreement'],
} satisfies Fact;

export const REASON_FACT = {
  table: 'rejections',
  joins: '',
  condition: "f.state <> 'voided'",
  dateColumn: 'f.submittedOn',
  dateIndex: 'rejectionsBySubmission',
  key: 'f.reasonKey',
  measures: {count: 'count(*)', rejected: 'sum(f.amount)'},
  rollupTable: 'reasonRollup',
  grains: ['all', 'agreement'],
} satisfies Fact;

export const FACTS: Fact[] = [
  STATUS_FACT,
  SUBMISSION_FACT,
  DUE_DATE_FACT,
  ITEM_FACT,
  ITEM_REJECTION_FACT,
  PAYMENT_FACT,
  ITEM_PAYMENT_FACT,
  REASON_FACT,
];
