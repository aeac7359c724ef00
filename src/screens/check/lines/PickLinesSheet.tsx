import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DecisionInput, LineGroup} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Checkbox} from '../../../components/Checkbox';
import {MoneyText} from '../../../components/MoneyText';
import {Sheet} from '../../../components/overlay/Sheet';
import {RowGroup} from '../../../components/RowGroup';
import {useGetGuideQuery} from '../../../network/guidesApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';
import {colors, radii, spacing} from '../../../styles/theme';
import {LineDetails} from './LineDetails';
import {getActiveLines} from './lineGroups';
import {useLineText} from './useLineText';

/** For each hold, the action for the ticked lines, and the one for all lines when none is ticked. */
const PICK_ACTIONS = {
  duplicate: {ticked: 'post', none: 'ignore'},
  unclear: {ticked: 'postAsRejected', none: 'post'},
} as const;

export type PickableHold = keyof typeof PICK_ACTIONS;

const PostedEntries = ({guideId}: {guideId: string}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const guide = useGetGuideQuery(guideId).currentData;
  if (!guide) {
    return null;
  }
  const entries = [
    ...guide.payments.map(payment => ({
      ...payment,
      label: t('check.review.paidOnDate', {
        date: formatShortDate(payment.paidOn),
      }),
    })),
    ...guide.rejections.map(rejection => ({
      ...rejection,
      label: t('check.picking.rejectedOn', {
        date: formatShortDate(rejection.rejectedOn),
      }),
    })),
  ].filter(entry => !entry.voidedAt);
  return (
    <View style={[layout.tightStack, styles.entries]}>
      <AppText variant="captionStrong">{t('check.picking.onGuide')}</AppText>
      {entries.map(({id, label, amount}) => (
        <View key={id} style={layout.spacedRow}>
          <AppText>{label}</AppText>
          <MoneyText amount={amount} />
        </View>
      ))}
    </View>
  );
};

interface PickLinesSheetProps {
  hold: PickableHold;
  group: LineGroup;
  onDecide: (decision: DecisionInput) => Promise<void>;
  onClose: () => void;
}

/** Lets the user tick the lines that are new, or those that were rejected. The likely ones start ticked. */
export const PickLinesSheet = ({
  hold,
  group,
  onDecide,
  onClose,
}: PickLinesSheetProps) => {
  const {t} = useTranslation();
  const {getGroupTitle} = useLineText();
  const lines = getActiveLines(group);
  const [tickedIds, setTickedIds] = useState(
    hold === 'duplicate'
      ? group.unpostedLineIds
      : lines
          .filter(line => line.reasonCode ?? line.reasonText)
          .map(line => line.id),
  );

  const toggleLine = (lineId: string, isTicked: boolean) =>
    setTickedIds(
      isTicked ? [...tickedIds, lineId] : tickedIds.filter(id => id !== lineId),
    );

  const handleConfirm = async () => {
    await onDecide(
      tickedIds.length > 0
        ? {
            action: PICK_ACTIONS[hold].ticked,
            lineIds: tickedIds,
            othersArePaid: hold === 'unclear',
          }
        : {
            action: PICK_ACTIONS[hold].none,
            lineIds: lines.map(line => line.id),
          },
    );
    onClose();
  };

  const confirmLabel =
    tickedIds.length > 0
      ? t(`check.picking.${hold}.confirm`, {count: tickedIds.length})
      : t(`check.picking.${hold}.none`);
  return (
    <Sheet
      title={getGroupTitle(group)}
      subtitle={t(`check.picking.${hold}.hint`)}
      footer={<Button label={confirmLabel} onPress={handleConfirm} />}
      onClose={onClose}>
      {hold === 'duplicate' && group.guide && (
        <PostedEntries guideId={group.guide.id} />
      )}
      <RowGroup>
        {lines.map(line => (
          <Checkbox
            key={line.id}
            isChecked={tickedIds.includes(line.id)}
            onChange={isTicked => toggleLine(line.id, isTicked)}>
            <LineDetails line={line} />
          </Checkbox>
        ))}
      </RowGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  entries: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
