import type {Basis} from '../../../domain/api/lists';
import {
  DUE_DATE_FACT,
  GUIDE_AMOUNTS,
  ITEM_FACT,
  ITEM_REJECTION_FACT,
  PAYMENT_FACT,
  STATUS_FACT,
  SUBMISSION_FACT,
  type Fact,
} from '../rollups/facts';

/** How to list the guides behind a figure. The source yields at most one row `f` for each guide. */
export interface GuideBasis extends Pick<
  Fact,
  'table' | 'condition' | 'dateColumn' | 'dateIndex' | 'doctorIndex'
> {
  /** The guide's part of the figure. */
  amount: string;
  /** The part that belongs to the guide's items with the code `@procedureCode`. */
  procedureAmount?: string;
}

const sumProcedureItems = (aggregate: string) =>
  `(SELECT ${aggregate} FROM guideItems i WHERE i.guideId = f.id AND i.procedureCode = @procedureCode)`;

const createSubmissionBasis = (amount: string): GuideBasis => ({
  ...SUBMISSION_FACT,
  amount,
  condition: `${amount} > 0`,
});

const GUIDE_PAYMENTS_IN_PERIOD =
  'p.guideId = f.guideId AND p.voidedAt IS NULL AND p.paidOn BETWEEN @from AND @to';

export const SERVICE_DATE_BASIS: GuideBasis = {
  ...STATUS_FACT,
  amount: GUIDE_AMOUNTS.billed,
  procedureAmount: sumProcedureItems(ITEM_FACT.measures.billed),
};

export const GUIDE_BASES: Record<Basis, GuideBasis> = {
  billed: {
    ...createSubmissionBasis(GUIDE_AMOUNTS.billed),
    procedureAmount: sumProcedureItems(ITEM_FACT.measures.billed),
  },
  rejected: {
    ...createSubmissionBasis(GUIDE_AMOUNTS.rejected),
    procedureAmount: sumProcedureItems(
      `nullif(${ITEM_REJECTION_FACT.measures.rejected}, 0)`,
    ),
  },
  recovered: createSubmissionBasis(GUIDE_AMOUNTS.recovered),
  netLoss: createSubmissionBasis(GUIDE_AMOUNTS.netLoss),
  settled: createSubmissionBasis(GUIDE_AMOUNTS.settled),
  outstanding: {...DUE_DATE_FACT, amount: GUIDE_AMOUNTS.open},
  open: {...DUE_DATE_FACT, amount: GUIDE_AMOUNTS.open},
  wonUnpaid: {
    ...createSubmissionBasis('f.wonUnpaidTotal'),
    dateIndex: 'wonUnpaidGuidesBySubmission',
    doctorIndex: undefined,
  },
  received: {
    ...PAYMENT_FACT,
    // A guide is represented by its first payment in the period.
    condition: `${PAYMENT_FACT.condition} AND (f.previousPaidOn IS NULL OR f.previousPaidOn < @from)`,
    amount: `(SELECT sum(p.amount) FROM payments p WHERE ${GUIDE_PAYMENTS_IN_PERIOD})`,
    procedureAmount: `(
      SELECT sum(s.amount) FROM guideItems i
      CROSS JOIN paymentShares s ON s.itemId = i.id CROSS JOIN payments p ON p.id = s.paymentId
      WHERE i.guideId = f.guideId AND i.procedureCode = @procedureCode AND ${GUIDE_PAYMENTS_IN_PERIOD})`,
  },
};
