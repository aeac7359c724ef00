import {AppError} from '../errors';
import type {LineComparison} from './duplicates';
import type {
  DecisionAction,
  Difference,
  Hold,
  LineDecision,
  StatementLine,
} from './types';

/** The state of one guide's lines that the user saw when deciding. */
export interface DecisionContext {
  hold: Hold | null;
  difference: Difference | null;
  /** The number of payments and rejections that the guide had. */
  entryCount: number;
}

/** The changes to the lines that a decision names, and to the guide's other lines. */
export interface DecisionEffect {
  selected: LineDecision;
  others: LineDecision;
}

const applyToAll = (decision: LineDecision): DecisionEffect => ({
  selected: decision,
  others: decision,
});

const getPostEffect = ({hold, entryCount}: DecisionContext): DecisionEffect => {
  switch (hold) {
    case 'duplicate':
      return {
        selected: {reviewedEntryCount: entryCount},
        others: {ignored: true, impliedAction: 'ignore'},
      };
    case 'overpaid':
      return applyToAll({allowsOverpayment: true});
    case 'unclear':
      return {selected: {asPaid: true}, others: {}};
    default:
      // No other hold can be overridden: the lines post only if its cause is gone.
      return applyToAll({});
  }
};

/** Throws `decision_not_applicable` when `action` does not resolve the state in `context`. */
export const getDecisionEffect = (
  action: Exclude<DecisionAction, 'reset'>,
  context: DecisionContext,
  othersArePaid = false,
): DecisionEffect => {
  const {hold, difference} = context;
  if (action === 'ignore') {
    return {selected: {ignored: true}, others: {}};
  }
  if (action === 'post') {
    return getPostEffect(context);
  }
  if (action === 'link' && hold === 'notFound') {
    return {selected: {linked: true}, others: {}};
  }
  if (action === 'submit' && hold === 'draft') {
    return applyToAll({submitsDraft: true});
  }
  if (
    action === 'postPaymentOnly' &&
    (hold === 'reversal' || hold === 'overCap')
  ) {
    return applyToAll({paymentOnly: true});
  }
  if (action === 'postAsRejected' && hold === 'unclear') {
    return {
      selected: {asRejected: true},
      others: othersArePaid ? {asPaid: true} : {impliedAction: 'post'},
    };
  }
  if (action === 'rejectRest' && hold === null && difference === 'short') {
    return applyToAll({rejectRest: true});
  }
  throw new AppError('decision_not_applicable');
};

/** The decision of `postNew` on one line: it posts the amounts that are new, and no others. */
export const getNewAmountsDecision = (
  {line, hasNewPayment, hasNewRejection}: LineComparison<StatementLine>,
  entryCount: number,
): LineDecision => {
  if (!hasNewPayment && !hasNewRejection) {
    return {ignored: true};
  }
  return {
    reviewedEntryCount: entryCount,
    ...(line.rejectedAmount !== 0 && !hasNewRejection && {paymentOnly: true}),
    ...(line.paidAmount !== 0 && !hasNewPayment && {rejectionOnly: true}),
  };
};
