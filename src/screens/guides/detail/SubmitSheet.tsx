import {useTranslation} from 'react-i18next';
import {submitGuideSchema} from '../../../../domain/api/guides';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useSubmitGuideMutation} from '../../../network/ledgerApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useToday} from '../../../shared/hooks/useToday';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {SubmissionDateField} from '../SubmissionDateField';
import {useGuideActionForm, type GuideSheetProps} from './useGuideActionForm';

const schema = submitGuideSchema.omit({version: true});

export const SubmitSheet = (props: GuideSheetProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const [submitGuide] = useSubmitGuideMutation();
  const {guide, control, sheetProps} = useGuideActionForm(props, {
    schema,
    defaultValues: {submittedOn: useToday()},
    save: request => submitGuide(request).unwrap(),
    successMessage: t('guides.submitted'),
  });
  return (
    <FormSheet
      {...sheetProps}
      title={t('guideDetail.submitTitle')}
      subtitle={joinDetails(
        guide.agreementName,
        formatMoney(guide.billedTotal),
      )}
      submitLabel={t('guides.submit')}>
      <SubmissionDateField control={control} name="submittedOn" />
    </FormSheet>
  );
};
