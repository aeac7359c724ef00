import {useTranslation} from 'react-i18next';
import type {
  BatchLine,
  LineGroup,
  LineTotals,
} from '../../../../domain/api/statements';
import {toCents} from '../../../../domain/money';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {joinDetails} from '../../../shared/utils/joinDetails';

const SHOWN_DECISIONS = [
  'ignored',
  'linked',
  'submitsDraft',
  'reviewedEntryCount',
  'paymentOnly',
  'rejectionOnly',
  'allowsOverpayment',
  'asPaid',
  'asRejected',
  'rejectRest',
] as const;

/** Returns the functions that describe statement lines in the user's language. */
export const useLineText = () => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const getReasonLabel = useReasonLabel();

  const describeAmounts = ({paid, rejected}: LineTotals) =>
    t(
      toCents(rejected) === 0
        ? 'check.lines.pays'
        : 'check.lines.paysAndRejects',
      {
        paid: formatMoney(paid),
        rejected: formatMoney(rejected),
      },
    );

  const getGroupTitle = ({guide, lines: [line]}: LineGroup) => {
    if (guide) {
      return joinDetails(guide.number, guide.patientName);
    }
    return joinDetails(
      line.guideNumber
        ? t('check.lines.guide', {number: line.guideNumber})
        : t('check.row', {row: line.rowNumber}),
      line.patientName,
    );
  };

  const describeGroup = ({totals, difference, openAmount}: LineGroup) => {
    const amounts = describeAmounts(totals);
    return difference
      ? t(`check.lines.differences.${difference}`, {
          amounts,
          open: formatMoney(openAmount),
        })
      : amounts;
  };

  const describeReasons = (lines: BatchLine[]) => {
    const labels = lines
      .filter(({reasonCode, reasonText}) => reasonCode ?? reasonText)
      .map(({reasonCode, reasonText}) =>
        getReasonLabel({reasonCode, reasonText: reasonText ?? ''}),
      );
    return joinDetails(...new Set(labels));
  };

  const describeDecisions = (lines: BatchLine[]) =>
    joinDetails(
      ...SHOWN_DECISIONS.map(name => {
        const line = lines.find(({decision}) => decision[name]);
        return (
          line && t(`check.decided.${name}`, {number: line.guideNumber || '—'})
        );
      }),
    );

  return {
    describeAmounts,
    getGroupTitle,
    describeGroup,
    describeReasons,
    describeDecisions,
  };
};
