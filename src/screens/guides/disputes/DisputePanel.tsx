import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DisputeStatus} from '../../../../domain/ledger/types';
import {toCents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {spacing, tones, type Tone} from '../../../styles/theme';
import {ActionPanel, type PanelAction} from './ActionPanel';
import {useDisputeActions} from './useDisputeActions';
import type {DisputeContext} from './useDisputeText';

const STATUS_TONES: Record<DisputeStatus, Tone> = {
  open: 'dispute',
  won: 'success',
  partial: 'success',
  lost: 'neutral',
};

interface DisputePanelProps extends DisputeContext {
  onDisputeAgain: () => void;
}

export const DisputePanel = ({
  onDisputeAgain,
  ...context
}: DisputePanelProps) => {
  const {rejection, dispute} = context;
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormat();
  const {outcomeActions, reopenAction, withdrawAction, textAction} =
    useDisputeActions(context);
  const tone = STATUS_TONES[dispute.status];

  const actions: PanelAction[] = [];
  const links: PanelAction[] = [textAction];
  if (dispute.status === 'open') {
    actions.push(...outcomeActions);
    links.push(withdrawAction);
  } else if (dispute === rejection.disputes.at(-1)) {
    links.push(reopenAction);
    if (toCents(rejection.claimableAmount) > 0) {
      actions.push({
        label: t('disputes.disputeAgain'),
        onPress: onDisputeAgain,
      });
    }
  }

  const claimed = formatMoney(dispute.claimedAmount);
  const amounts =
    toCents(dispute.recoveredAmount) > 0
      ? t('disputes.recoveredOfClaimed', {
          recovered: formatMoney(dispute.recoveredAmount),
          claimed,
        })
      : t('disputes.claimed', {amount: claimed});

  return (
    <ActionPanel tone={tone} actions={actions} links={links}>
      <View accessible style={styles.heading}>
        <AppText variant="label" color={tones[tone].foreground}>
          {joinDetails(t(`disputes.statuses.${dispute.status}`), amounts)}
        </AppText>
        <AppText numberOfLines={2}>{dispute.argument}</AppText>
        <AppText variant="caption">
          {joinDetails(
            t('disputes.filedOn', {date: formatShortDate(dispute.filedOn)}),
            dispute.closedOn &&
              t('disputes.closedOn', {date: formatShortDate(dispute.closedOn)}),
          )}
        </AppText>
      </View>
    </ActionPanel>
  );
};

const styles = StyleSheet.create({
  heading: {gap: 2, paddingVertical: spacing.xs},
});
