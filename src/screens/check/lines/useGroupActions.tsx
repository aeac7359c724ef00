import {useTranslation} from 'react-i18next';
import type {CreateGuideRequest} from '../../../../domain/api/guides';
import type {
  Batch,
  BatchLine,
  DecisionInput,
  LineGroup,
} from '../../../../domain/api/statements';
import type {DecisionAction, Hold} from '../../../../domain/matching/types';
import {toCents, toMoney} from '../../../../domain/money';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import type {TextButtonProps} from '../../../components/TextButton';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {ROUTES} from '../../../shared/utils/routes';
import {colors} from '../../../styles/theme';
import {getActiveLines, hasDecision} from './lineGroups';
import {LinkGuideSheet} from './LinkGuideSheet';
import {PickLinesSheet, type PickableHold} from './PickLinesSheet';
import {useSendDecision} from './useSendDecision';

const toGuidePrefill = (
  agreementId: string,
  lines: BatchLine[],
): Partial<CreateGuideRequest> => ({
  source: 'import',
  agreementId,
  number: lines[0].guideNumber.replace(/\.0$/, ''),
  patientName: lines[0].patientName ?? undefined,
  items: lines.flatMap(({procedureCode, paidAmount, rejectedAmount}) => {
    const billed = toCents(paidAmount) + toCents(rejectedAmount);
    return billed > 0
      ? [
          {
            procedureCode: procedureCode ?? '',
            quantity: 1,
            unitPrice: toMoney(billed),
          },
        ]
      : [];
  }),
});

/** Returns the buttons that `group` offers in its present state, and the handlers that its row shares. */
export const useGroupActions = (batch: Batch, group: LineGroup) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const sendDecision = useSendDecision(batch);
  const {agreementId, status} = batch;
  const {guide, hold, shortfall} = group;
  const lines = getActiveLines(group);
  const lineIds = lines.map(line => line.id);

  // Naming the hold keeps a repeated request from also overriding the next one.
  const decideHold = (decision: DecisionInput) =>
    sendDecision({...decision, kind: hold ?? undefined});
  const openGuide = (guideId: string) =>
    navigation.push(ROUTES.GuideDetail, {guideId});
  const linkGuide = (guideId: string) =>
    decideHold({action: 'link', lineIds, guideId});

  const ignoreLines = async () => {
    const isConfirmed =
      status === 'preview' ||
      (await confirm({
        title: t('check.actions.ignoreTitle'),
        message: t('check.actions.ignoreMessage'),
        confirmLabel: t('check.actions.ignore'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await decideHold({action: 'ignore', lineIds});
    }
  };

  const createDecisionButton = (
    label: string,
    action: DecisionAction,
  ): TextButtonProps => ({
    label,
    onPress: () => decideHold({action, lineIds}),
  });

  const createPickButton = (
    label: string,
    pickableHold: PickableHold,
  ): TextButtonProps => ({
    label,
    onPress: () =>
      openOverlay(close => (
        <PickLinesSheet
          hold={pickableHold}
          group={group}
          onDecide={decideHold}
          onClose={close}
        />
      )),
  });

  const getHoldButtons = (currentHold: Hold): TextButtonProps[] => {
    const postPaymentOnly = createDecisionButton(
      t('check.actions.postPaymentOnly'),
      'postPaymentOnly',
    );
    switch (currentHold) {
      case 'notFound':
        return [
          {
            label: t('check.actions.findGuide'),
            onPress: () =>
              openOverlay(close => (
                <LinkGuideSheet
                  agreementId={agreementId}
                  group={group}
                  onLink={linkGuide}
                  onClose={close}
                />
              )),
          },
          {
            label: t('check.actions.createGuide'),
            onPress: () =>
              navigation.push(ROUTES.GuideEdit, {
                prefill: toGuidePrefill(agreementId, lines),
              }),
          },
        ];
      case 'draft':
        return [createDecisionButton(t('check.actions.submit'), 'submit')];
      case 'reversal':
        return [
          {
            label: t('check.actions.openGuide'),
            onPress: () => guide && openGuide(guide.id),
          },
          ...(lines.some(line => toCents(line.paidAmount) > 0)
            ? [postPaymentOnly]
            : []),
        ];
      case 'duplicate':
        return [createPickButton(t('check.actions.chooseNew'), currentHold)];
      case 'overCap':
        return toCents(group.totals.paid) > 0 ? [postPaymentOnly] : [];
      case 'overpaid':
        return [createDecisionButton(t('check.actions.applyAnyway'), 'post')];
      case 'unclear':
        return [
          createPickButton(t('check.actions.chooseRejected'), currentHold),
        ];
    }
  };

  const getButtons = (): TextButtonProps[] => {
    const buttons: TextButtonProps[] = [];
    if (hold) {
      buttons.push(
        ...(group.isReleasable
          ? [createDecisionButton(t('check.actions.post'), 'post')]
          : getHoldButtons(hold)),
        {
          label: t('check.actions.ignore'),
          color: colors.textSecondary,
          onPress: ignoreLines,
        },
      );
    } else if (
      toCents(shortfall) > 0 &&
      !lines.some(line => line.decision.rejectRest)
    ) {
      buttons.push(
        createDecisionButton(
          t('check.actions.rejectRest', {amount: formatMoney(shortfall)}),
          'rejectRest',
        ),
      );
    }
    if (status === 'preview' && hasDecision(group)) {
      buttons.push({
        label: t('check.actions.reset'),
        color: colors.textSecondary,
        onPress: () =>
          sendDecision({
            action: 'reset',
            lineIds: group.lines.map(line => line.id),
          }),
      });
    }
    return buttons;
  };

  return {
    buttons: status === 'discarded' ? [] : getButtons(),
    openGuide,
    linkGuide,
  };
};
