import type {Figures, Report} from '../../../domain/api/reports';
import {calculateRate, sumBy, toMoney, type Cents} from '../../../domain/money';

interface Amounts {
  billed: Cents;
  received: Cents;
  rejected: Cents;
}

export const toFigures = ({
  billed = 0,
  received = 0,
  rejected = 0,
}: Partial<Amounts>): Figures => ({
  billed: toMoney(billed),
  received: toMoney(received),
  rejected: toMoney(rejected),
  rejectionRate: calculateRate(rejected, billed),
});

/** Merges the amounts that `sources` have for each group into report rows, largest billing first. */
export const buildReport = <Group, Label>(
  sources: Map<Group, Partial<Amounts>>[],
  getLabel: (group: Group) => Label,
): Report<Label & Figures> => {
  const sumsByGroup = new Map<Group, Amounts & {group: Group}>();
  for (const [group, amounts] of sources.flatMap(source => [...source])) {
    const current = sumsByGroup.get(group) ?? {
      group,
      billed: 0,
      received: 0,
      rejected: 0,
    };
    sumsByGroup.set(group, {...current, ...amounts});
  }
  const sums = [...sumsByGroup.values()].sort(
    (a, b) => b.billed - a.billed || b.received - a.received,
  );
  return {
    rows: sums.map(row => ({...getLabel(row.group), ...toFigures(row)})),
    totals: toFigures({
      billed: sumBy(sums, row => row.billed),
      received: sumBy(sums, row => row.received),
      rejected: sumBy(sums, row => row.rejected),
    }),
  };
};
