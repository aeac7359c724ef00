import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Guide} from '../../../../domain/api/guides';
import type {Payment, Rejection} from '../../../../domain/api/ledger';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {
  MenuSheet,
  type MenuAction,
} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {colors} from '../../../styles/theme';
import {useOnlineAction} from '../useOnlineAction';
import {VoidSheet} from './VoidSheet';

interface EntryRowProps {
  guide: Guide;
  entry: Payment | Rejection;
  title: string;
  details: string;
}

/** A payment or a rejection. A press offers its statement and the void action. */
export const EntryRow = ({guide, entry, title, details}: EntryRowProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const showToast = useToast();
  const requireConnection = useOnlineAction();

  const isRejection = 'disputes' in entry;
  const kind = isRejection ? 'rejections' : 'payments';
  const isVoided = entry.voidedAt !== null;
  const summary = joinDetails(title, formatMoney(entry.amount));
  const voidRefusal =
    isRejection && entry.disputes.length > 0
      ? t('errors.rejection_has_dispute')
      : undefined;

  const openVoidSheet = () =>
    openOverlay(close => (
      <VoidSheet
        guide={guide}
        kind={kind}
        entry={entry}
        subtitle={summary}
        onClose={close}
      />
    ));

  const actions: MenuAction[] = [];
  const batchId = entry.importBatchId;
  if (batchId !== null) {
    actions.push({
      label: t('guideDetail.openStatement'),
      icon: FileSpreadsheet,
      onPress: () => navigation.navigate(ROUTES.Batch, {batchId}),
    });
  }
  if (!isVoided) {
    actions.push({
      label: t(`guideDetail.void.${kind}`),
      description: voidRefusal,
      icon: Ban,
      isDestructive: true,
      onPress: voidRefusal
        ? () => showToast(voidRefusal, 'error')
        : requireConnection(openVoidSheet),
    });
  }
  const openMenu = () =>
    openOverlay(close => (
      <MenuSheet
        title={t(`guideDetail.entry.${kind}`)}
        subtitle={summary}
        actions={actions}
        onClose={close}
      />
    ));

  return (
    <ListRow
      title={title}
      subtitle={
        isVoided
          ? `${details}\n${t('guideDetail.voided', {reason: entry.voidReason})}`
          : details
      }
      trailing={
        <MoneyText
          amount={entry.amount}
          color={isRejection ? colors.danger : undefined}
          style={isVoided && styles.voided}
        />
      }
      accessoryIcon={EllipsisVertical}
      onPress={actions.length > 0 ? openMenu : undefined}
    />
  );
};

const styles = StyleSheet.create({
  voided: {color: colors.textSecondary, textDecorationLine: 'line-through'},
});
