import {sumBy, type Cents} from '../money';
import type {StatementLine} from './types';

export const sumPaid = (lines: StatementLine[]): Cents =>
  sumBy(lines, line => line.paidAmount);

export const sumRejected = (lines: StatementLine[]): Cents =>
  sumBy(lines, line => line.rejectedAmount);

/** Returns one guide's lines with the amounts that remain to post after the user's decisions. */
export const getEffectiveLines = <Line extends StatementLine>(
  lines: Line[],
): Line[] => {
  const activeLines = lines.filter(line => !line.decision.ignored);
  // The user voids a reversed payment on the guide, so its negative lines must not be posted too.
  const reversesPayment = sumPaid(activeLines) < 0;
  return activeLines.map(line => {
    const {asRejected, paymentOnly, rejectionOnly} = line.decision;
    if (!asRejected && !paymentOnly && !rejectionOnly) {
      return line;
    }
    const paidAmount = asRejected || rejectionOnly ? 0 : line.paidAmount;
    const rejectedAmount =
      line.rejectedAmount + (asRejected ? line.paidAmount : 0);
    return {
      ...line,
      paidAmount:
        paymentOnly && reversesPayment ? Math.max(0, paidAmount) : paidAmount,
      rejectedAmount: paymentOnly ? 0 : rejectedAmount,
    };
  });
};
