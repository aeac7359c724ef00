import {useTranslation} from 'react-i18next';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {
  useCloseDisputeMutation,
  useReopenDisputeMutation,
  useWithdrawDisputeMutation,
} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useConfirmedAction} from '../detail/useConfirmedAction';
import {useOnlineAction} from '../useOnlineAction';
import {DisputeTextSheet} from './DisputeTextSheet';
import {OutcomeSheet} from './OutcomeSheet';
import type {DisputeContext} from './useDisputeText';

export const useDisputeActions = (context: DisputeContext) => {
  const {guide, dispute} = context;
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const openOverlay = useOverlay();
  const requireConnection = useOnlineAction();
  const createConfirmedAction = useConfirmedAction();
  const [closeDispute] = useCloseDisputeMutation();
  const [reopenDispute] = useReopenDisputeMutation();
  const [withdrawDispute] = useWithdrawDisputeMutation();
  const request = {disputeId: dispute.id, version: guide.version};

  const createWinAction = (status: 'won' | 'partial') => ({
    label: t(`disputes.outcomes.${status}`),
    onPress: requireConnection(() =>
      openOverlay(close => (
        <OutcomeSheet
          guide={guide}
          dispute={dispute}
          status={status}
          onClose={close}
        />
      )),
    ),
  });
  const lossAction = {
    label: t('disputes.outcomes.lost'),
    onPress: createConfirmedAction({
      title: t('disputes.lostTitle'),
      message: t('disputes.lostMessage', {
        amount: formatMoney(dispute.claimedAmount),
      }),
      confirmLabel: t('disputes.markLost'),
      sendRequest: () => closeDispute({...request, status: 'lost'}).unwrap(),
      successMessage: t('guideDetail.events.disputeLost'),
    }),
  };

  return {
    outcomeActions: [
      createWinAction('won'),
      createWinAction('partial'),
      lossAction,
    ],
    reopenAction: {
      label: t('disputes.reopen'),
      onPress: createConfirmedAction({
        title: t('disputes.reopenTitle'),
        message: t('disputes.reopenMessage'),
        confirmLabel: t('disputes.reopen'),
        sendRequest: () => reopenDispute(request).unwrap(),
        successMessage: t('guideDetail.events.disputeReopened'),
      }),
    },
    withdrawAction: {
      label: t('disputes.withdraw'),
      onPress: createConfirmedAction({
        title: t('disputes.withdrawTitle'),
        message: t('disputes.withdrawMessage'),
        confirmLabel: t('disputes.withdraw'),
        isDestructive: true,
        sendRequest: () => withdrawDispute(request).unwrap(),
        successMessage: t('guideDetail.events.disputeWithdrawn'),
      }),
    },
    textAction: {
      label: t('disputes.viewText'),
      onPress: () =>
        openOverlay(close => <DisputeTextSheet {...context} onClose={close} />),
    },
  };
};
