import {sumBy, type Cents} from '../../../../domain/money';
import {
  CONFIRMED_CONFIDENCE,
  isReliable,
  markDoubtful,
  type Reading,
} from '../reading';
import {findMaximum} from '../statistics';

/** The candidates for each number of one item, from the likeliest. A factor is in hundredths. */
export interface ItemCells {
  quantities: Reading<number>[];
  factors: Reading<number>[];
  unitPrices: Reading<Cents>[];
  totals: Reading<Cents>[];
}

export interface ItemAmounts {
  quantity?: Reading<number>;
  unitPrice?: Reading<Cents>;
}

/** Values that satisfy `quantity × unit price × factor = total`. */
interface Solution {
  quantity: number;
  total: Cents;
  likelihood: number;
  /** Whether each value is a candidate of its cell, as opposed to derived from the other cells. */
  isFullyRead: boolean;
}

const NEUTRAL_FACTOR = 100;
/** The likelihood that a cell holds a value that is not among its candidates. */
const UNREAD_LIKELIHOOD = 0.001;

const findCandidate = (candidates: Reading<number>[], value: number) =>
  candidates.find(candidate => candidate.value === value);

const getLikelihood = (candidates: Reading<number>[], value: number) =>
  findCandidate(candidates, value)?.confidence ?? UNREAD_LIKELIHOOD;

const listValues = (
  candidates: Reading<number>[],
  derivedValues: number[] = [],
) => [...new Set([...candidates.map(({value}) => value), ...derivedValues])];

const listSolutionsWith = (
  cells: ItemCells,
  quantity: number,
  factor: number,
): Solution[] => {
  const multiplier = (quantity * factor) / NEUTRAL_FACTOR;
  // With a factor, payers round either the unit price or the total.
  const tolerance =
    factor === NEUTRAL_FACTOR ? 0 : Math.max(0.99, quantity / 2);
  const derivedPrices = cells.totals.map(({value}) =>
    Math.round(value / multiplier),
  );
  return listValues(cells.unitPrices, derivedPrices).map(unitPrice => {
    const printedTotal = cells.totals.find(
      ({value}) => Math.abs(value - unitPrice * multiplier) <= tolerance,
    );
    const total = printedTotal?.value ?? Math.round(unitPrice * multiplier);
    return {
      quantity,
      total,
      likelihood:
        getLikelihood(cells.quantities, quantity) *
        getLikelihood(cells.factors, factor) *
        getLikelihood(cells.unitPrices, unitPrice) *
        getLikelihood(cells.totals, total),
      isFullyRead: Boolean(
        printedTotal &&
        findCandidate(cells.unitPrices, unitPrice) &&
        findCandidate(cells.quantities, quantity),
      ),
    };
  });
};

/** Returns the solutions for one item, from the likeliest, with likelihoods that sum to 1. */
const listSolutions = (cells: ItemCells): Solution[] => {
  const derivedQuantities = cells.totals
    .flatMap(total =>
      cells.unitPrices.map(unitPrice => total.value / unitPrice.value),
    )
    .filter(
      quantity =>
        Number.isInteger(quantity) && quantity >= 1 && quantity <= 999,
    );
  const factors = listValues(cells.factors, [NEUTRAL_FACTOR]).filter(
    factor => factor > 0,
  );
  const solutions = listValues(cells.quantities, derivedQuantities).flatMap(
    quantity =>
      factors.flatMap(factor => listSolutionsWith(cells, quantity, factor)),
  );
  const totalLikelihood = sumBy(solutions, ({likelihood}) => likelihood);
  return solutions
    .map(solution => ({
      ...solution,
      likelihood: solution.likelihood / totalLikelihood,
    }))
    .sort((a, b) => b.likelihood - a.likelihood);
};

const sumTotals = (choice: (Solution | undefined)[]) =>
  sumBy(choice, solution => solution?.total ?? 0);

/** Takes each item's likeliest solution, and changes one of them if that fits the guide's total better. */
const chooseSolutions = (
  solutionsByItem: Solution[][],
  guideTotals: Reading<Cents>[],
) => {
  const likeliest = solutionsByItem.map(solutions => solutions.at(0));
  const alternatives = solutionsByItem.flatMap((solutions, index) =>
    solutions.slice(1, 20).map(solution => likeliest.with(index, solution)),
  );
  return (
    findMaximum([likeliest, ...alternatives], choice =>
      choice.reduce(
        (product, solution) => product * (solution?.likelihood ?? 1),
        getLikelihood(guideTotals, sumTotals(choice)),
      ),
    ) ?? likeliest
  );
};

/**
 * Chooses each item's quantity and unit price so that they agree with its total and with the guide's
 * total. The unit price includes the factor. Values that the totals contradict are doubtful.
 */
export const checkArithmetic = (
  items: ItemCells[],
  guideTotals: Reading<Cents>[],
): ItemAmounts[] => {
  const choice = chooseSolutions(items.map(listSolutions), guideTotals);
  const isSumConfirmed = getLikelihood(guideTotals, sumTotals(choice)) > 0.2;
  const isSumContradicted = !isSumConfirmed && isReliable(guideTotals[0]);

  return items.map(({quantities, unitPrices, totals}, index) => {
    const solution = choice[index];
    if (!solution) {
      return {
        quantity: quantities[0],
        unitPrice: unitPrices[0] && markDoubtful(unitPrices[0]),
      };
    }
    const {quantity, total, likelihood, isFullyRead} = solution;
    const createReading = (value: number, candidates: Reading<number>[]) => {
      if (
        isSumConfirmed &&
        (isFullyRead || isReliable(findCandidate(candidates, value)))
      ) {
        return {value, confidence: CONFIRMED_CONFIDENCE};
      }
      if (isFullyRead) {
        return {value, confidence: likelihood};
      }
      return totals.length > 0
        ? markDoubtful({value, confidence: likelihood})
        : (findCandidate(candidates, value) ??
            markDoubtful({value, confidence: likelihood}));
    };
    const unitPrice = createReading(Math.round(total / quantity), unitPrices);
    const isRounded = total % quantity !== 0;
    return {
      quantity: createReading(quantity, quantities),
      unitPrice:
        isRounded || isSumContradicted ? markDoubtful(unitPrice) : unitPrice,
    };
  });
};
