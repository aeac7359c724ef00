import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {disputeSchema, type Rejection} from '../../../../domain/api/ledger';
import {failWith} from '../../../../domain/api/validation';
import {toCents} from '../../../../domain/money';
import {MoneyField} from '../../../components/form/MoneyField';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useFileDisputeMutation} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {useToday} from '../../../shared/hooks/useToday';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {
  useGuideActionForm,
  type GuideSheetProps,
} from '../detail/useGuideActionForm';

const createSchema = ({claimableAmount}: Rejection) =>
  disputeSchema.omit({version: true}).extend({
    claimedAmount: disputeSchema.shape.claimedAmount.refine(
      cents => cents <= toCents(claimableAmount),
      failWith('claim_exceeds_rejection', {max: claimableAmount}),
    ),
  });

export const DisputeSheet = ({
  rejection,
  ...props
}: GuideSheetProps & {rejection: Rejection}) => {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  const getReasonLabel = useReasonLabel();
  const isLate = useToday() > rejection.disputeDeadline;
  const [fileDispute] = useFileDisputeMutation();
  const {control, sheetProps} = useGuideActionForm(props, {
    schema: createSchema(rejection),
    defaultValues: {
      id: createUuid(),
      argument: '',
      claimedAmount: rejection.claimableAmount,
    },
    save: request =>
      fileDispute({...request, rejectionId: rejection.id}).unwrap(),
    successMessage: t('guideDetail.events.disputeFiled'),
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('disputes.fileTitle')}
      subtitle={joinDetails(
        getReasonLabel(rejection),
        formatMoney(rejection.amount),
      )}
      submitLabel={t('disputes.file')}>
      {isLate && (
        <Notice
          tone="warning"
          message={t('disputes.deadlineMissed', {
            date: formatDate(rejection.disputeDeadline),
          })}
        />
      )}
      <MoneyField
        control={control}
        name="claimedAmount"
        label={t('disputes.claimedAmount')}
        hint={t('disputes.atMost', {
          amount: formatMoney(rejection.claimableAmount),
        })}
      />
      <TextField
        control={control}
        name="argument"
        label={t('disputes.argument')}
        hint={t('disputes.argumentHint')}
        multiline
      />
    </FormSheet>
  );
};
