import type {Figures, Report} from '../../../domain/api/reports';
import {calculateRate, sumBy, toMoney, type Cents} from '../../../domain/money';

interface Billing {
  billed: Cents;
  rejected: Cents;
}

interface Receipts {
  received: Cents;
}

export const toFigures = ({
  billed = 0,
  received = 0,
  rejected = 0,
}: Partial<Billing & Receipts>): Figures => ({
  billed: toMoney(billed),
  received: toMoney(received),
  rejected: toMoney(rejected),
  rejectionRate: calculateRate(rejected, billed),
});

/** Joins billing and receipts by group into report rows, largest billing first. */
export const buildReport = <Group, Label>(
  billing: Map<Group, Billing>,
  receipts: Map<Group, Receipts>,
  getLabel: (group: Group) => Label,
): Report<Label & Figures> => {
  const groups = new Set([...billing.keys(), ...receipts.keys()]);
  const sums = [...groups]
    .map(group => ({
      group,
      billed: 0,
      rejected: 0,
      received: 0,
      ...billing.get(group),
      ...receipts.get(group),
    }))
    .sort((a, b) => b.billed - a.billed || b.received - a.received);
  return {
    rows: sums.map(row => ({...getLabel(row.group), ...toFigures(row)})),
    totals: toFigures({
      billed: sumBy(sums, row => row.billed),
      received: sumBy(sums, row => row.received),
      rejected: sumBy(sums, row => row.rejected),
    }),
  };
};
