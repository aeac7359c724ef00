import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Guide} from '../../../../domain/api/guides';
import type {Rejection} from '../../../../domain/api/ledger';
import type {RejectionState} from '../../../../domain/ledger/types';
import {AppText} from '../../../components/AppText';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useAcceptLossMutation} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';
import {RejectionStateBadge} from '../../entries/RejectionStateBadge';
import {useConfirmedAction} from '../detail/useConfirmedAction';
import {useOnlineAction} from '../useOnlineAction';
import {ActionPanel, type PanelAction} from './ActionPanel';
import {DisputePanel} from './DisputePanel';
import {DisputeSheet} from './DisputeSheet';

interface RejectionPanelsProps {
  guide: Guide;
  rejection: Rejection;
}

/** A rejection's disputes or, while it has none, its deadline and state. */
export const RejectionPanels = ({guide, rejection}: RejectionPanelsProps) => {
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormat();
  const openOverlay = useOverlay();
  const requireConnection = useOnlineAction();
  const createConfirmedAction = useConfirmedAction();
  const [acceptLoss] = useAcceptLossMutation();

  const openDisputeSheet = requireConnection(() =>
    openOverlay(close => (
      <DisputeSheet guide={guide} rejection={rejection} onClose={close} />
    )),
  );
  if (rejection.disputes.length > 0) {
    return rejection.disputes.map(dispute => (
      <DisputePanel
        key={dispute.id}
        guide={guide}
        rejection={rejection}
        dispute={dispute}
        onDisputeAgain={openDisputeSheet}
      />
    ));
  }

  const disputeAction = {
    label: t('disputes.dispute'),
    onPress: openDisputeSheet,
  };
  const acceptAction = {
    label: t('disputes.acceptLoss'),
    onPress: createConfirmedAction({
      title: t('disputes.acceptTitle'),
      message: t('disputes.acceptMessage', {
        amount: formatMoney(rejection.amount),
      }),
      confirmLabel: t('disputes.acceptLoss'),
      sendRequest: () =>
        acceptLoss({
          rejectionId: rejection.id,
          version: guide.version,
        }).unwrap(),
      successMessage: t('guideDetail.events.lossAccepted'),
    }),
  };
  const actionsByState: Partial<Record<RejectionState, PanelAction[]>> = {
    pending: [disputeAction, acceptAction],
    accepted: [disputeAction],
  };

  return (
    <ActionPanel actions={actionsByState[rejection.state] ?? []}>
      <View accessible style={[layout.wrappingRow, styles.heading]}>
        <AppText variant="label">
          {rejection.state === 'recovered'
            ? t('disputes.paidLater')
            : t('disputes.deadline', {
                date: formatShortDate(rejection.disputeDeadline),
              })}
        </AppText>
        <RejectionStateBadge {...rejection} />
      </View>
    </ActionPanel>
  );
};

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
