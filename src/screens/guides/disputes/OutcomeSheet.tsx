import {useTranslation} from 'react-i18next';
import {closeDisputeSchema, type Dispute} from '../../../../domain/api/ledger';
import {MoneyField} from '../../../components/form/MoneyField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useCloseDisputeMutation} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {
  useGuideActionForm,
  type GuideSheetProps,
} from '../detail/useGuideActionForm';

const schema = closeDisputeSchema.omit({version: true});

interface OutcomeSheetProps extends GuideSheetProps {
  dispute: Dispute;
  status: 'won' | 'partial';
}

export const OutcomeSheet = ({
  dispute,
  status,
  ...props
}: OutcomeSheetProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const [closeDispute] = useCloseDisputeMutation();
  const title = t(`disputes.statuses.${status}`);
  const {control, sheetProps} = useGuideActionForm(props, {
    schema,
    defaultValues: {
      status,
      recoveredAmount: status === 'won' ? dispute.claimedAmount : '',
    },
    save: request => closeDispute({...request, disputeId: dispute.id}).unwrap(),
    successMessage: title,
  });

  return (
    <FormSheet
      {...sheetProps}
      title={title}
      subtitle={t('disputes.claimed', {
        amount: formatMoney(dispute.claimedAmount),
      })}
      submitLabel={t('common.save')}>
      <MoneyField
        control={control}
        name="recoveredAmount"
        label={t('disputes.recoveredAmount')}
        hint={t('disputes.recoveredHint')}
      />
    </FormSheet>
  );
};
