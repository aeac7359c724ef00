import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import type {Dispute, Rejection} from '../../../../domain/api/ledger';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectOrganization} from '../../../shared/redux/sessionSlice';
import {findRejectedItem} from './findRejectedItem';

export interface DisputeContext {
  guide: Guide;
  rejection: Rejection;
  dispute: Dispute;
}

const joinCodeAndText = (code: string | null, text: string | undefined) =>
  [code, text].filter(Boolean).join(' - ');

/** The dispute as plain text for the payer's portal. */
export const useDisputeText = ({
  guide,
  rejection,
  dispute,
}: DisputeContext): string => {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormat();
  const getReasonLabel = useReasonLabel();
  const organization = useAppSelector(selectOrganization);
  const item = findRejectedItem(guide, rejection);
  // The payer's own wording takes precedence over the app's label for a reason code.
  const reasonText =
    rejection.reasonText && getReasonLabel({...rejection, reasonCode: null});

  const fieldLines = [
    [t('disputes.provider'), guide.companyName ?? organization?.name],
    [t('registry.agreements.one'), guide.agreementName],
    [t('guides.fields.number'), guide.number],
    [t('guides.fields.payerNumber'), guide.payerNumber],
    [t('guides.fields.patientName'), guide.patientName],
    [t('guides.fields.patientCard'), guide.patientCard],
    [t('registry.doctors.one'), guide.doctorName],
    [t('guides.fields.serviceDate'), formatDate(guide.serviceDate)],
    [
      t('disputes.procedure'),
      joinCodeAndText(
        item?.procedureCode ?? rejection.procedureCode,
        item?.description,
      ),
    ],
    [t('guideDetail.rejectedOn'), formatDate(rejection.rejectedOn)],
    [
      t('guideDetail.reason'),
      joinCodeAndText(rejection.reasonCode, reasonText),
    ],
    [t('disputes.rejectedAmount'), formatMoney(rejection.amount)],
    [t('disputes.claimedAmount'), formatMoney(dispute.claimedAmount)],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);

  return [
    t('disputes.textHeading'),
    fieldLines.join('\n'),
    dispute.argument,
  ].join('\n\n');
};
