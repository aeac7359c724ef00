import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {Batch} from '../../../../domain/api/statements';
import {
  MenuSheet,
  type MenuAction,
} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {useLineText} from './useLineText';
import {useSendDecision} from './useSendDecision';

const IGNORE_ALL = {name: 'ignore', action: 'ignore'} as const;
const POST_PAYMENTS = {
  name: 'postPaymentOnly',
  action: 'postPaymentOnly',
} as const;

/** The decisions that apply to all lines of a kind. `name` is the key of the label. */
const BULK_DECISIONS = {
  notFound: [IGNORE_ALL],
  draft: [{name: 'submit', action: 'submit'}, IGNORE_ALL],
  reversal: [POST_PAYMENTS, IGNORE_ALL],
  duplicate: [
    {name: 'postNew', action: 'postNew'},
    IGNORE_ALL,
    {name: 'postAsNew', action: 'post'},
  ],
  overCap: [POST_PAYMENTS, IGNORE_ALL],
  overpaid: [{name: 'applyAnyway', action: 'post'}, IGNORE_ALL],
  unclear: [
    {name: 'postAsRejected', action: 'postAsRejected'},
    {name: 'postAsPaid', action: 'post'},
    IGNORE_ALL,
  ],
  short: [{name: 'rejectRest', action: 'rejectRest'}],
} as const;

type UndecidedLines = Batch['undecided'][number];

/** Returns a function that opens the menu of decisions for all lines of one kind, after `leadingActions`. */
export const useKindMenu = (batch: Batch) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const sendDecision = useSendDecision(batch);
  const {describeAmounts} = useLineText();

  return (
    {kind, count, ...totals}: UndecidedLines,
    leadingActions: MenuAction[] = [],
  ) => {
    const title = t(`check.kinds.${kind}`);
    const subtitle = joinDetails(
      t('counts.lines', {count}),
      describeAmounts(totals),
    );
    const actions = BULK_DECISIONS[kind].map(({name, action}): MenuAction => {
      const label = t(`check.bulk.${name}`);
      return {
        label,
        icon: action === 'ignore' ? EyeOff : CheckCheck,
        onPress: async () => {
          if (
            await confirm({
              title: label,
              message: joinDetails(title, subtitle),
              confirmLabel: t('check.bulk.confirm'),
            })
          ) {
            await sendDecision({kind, action});
          }
        },
      };
    });
    openOverlay(close => (
      <MenuSheet
        title={title}
        subtitle={subtitle}
        actions={[...leadingActions, ...actions]}
        onClose={close}
      />
    ));
  };
};
