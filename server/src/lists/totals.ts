import type {ListTotal} from '../../../domain/api/common';
import {toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import type {Fact} from '../rollups/facts';
import {sumFact, type FactFilter} from '../rollups/sumFact';

export interface Total {
  count: number;
  amount: Cents;
}

export const toListTotal = ({count, amount}: Total): ListTotal => ({
  count,
  amount: toMoney(amount),
});

export const sumFactTotal = <Measure extends string>(
  db: Connection,
  fact: Fact<NoInfer<Measure>>,
  countMeasure: Measure,
  amountMeasure: Measure,
  filter: FactFilter,
): Total => {
  const sums = sumFact(db, fact, [countMeasure, amountMeasure], filter);
  return {count: sums[countMeasure], amount: sums[amountMeasure]};
};
