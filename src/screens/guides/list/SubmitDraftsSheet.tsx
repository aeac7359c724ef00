import {useTranslation} from 'react-i18next';
import {
  submitGuideSchema,
  type GuideSummary,
} from '../../../../domain/api/guides';
import {sumBy, toCents, toMoney} from '../../../../domain/money';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useSubmitDraftsMutation} from '../../../network/ledgerApi';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToday} from '../../../shared/hooks/useToday';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectOrganizationQueue} from '../../../shared/redux/queueSlice';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {SubmissionDateField} from '../SubmissionDateField';

const schema = submitGuideSchema.omit({version: true});

interface SubmitDraftsSheetProps {
  drafts: GuideSummary[];
  /** Receives the reason for each failure, by guide id. */
  onSubmitted: (failures: Record<string, string>) => void;
  onClose: () => void;
}

export const SubmitDraftsSheet = ({
  drafts,
  onSubmitted,
  onClose,
}: SubmitDraftsSheetProps) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const queuedIds = useAppSelector(selectOrganizationQueue).map(
    entry => entry.id,
  );
  const [submitDrafts] = useSubmitDraftsMutation();
  const {control, createSubmitHandler} = useSchemaForm(schema, {
    submittedOn: useToday(),
  });

  const handleSubmit = createSubmitHandler(async ({submittedOn}) => {
    const unsyncedDrafts = drafts.filter(draft => queuedIds.includes(draft.id));
    const guides = drafts
      .filter(draft => !queuedIds.includes(draft.id))
      .map(({id, version}) => ({id, version}));
    const {failures} = await submitDrafts({guides, submittedOn}).unwrap();

    const count = guides.length - failures.length;
    if (count === drafts.length) {
      showToast(t('guides.selection.submitted', {count}));
    } else {
      showToast(
        t('guides.selection.partlySubmitted', {
          submitted: count,
          total: drafts.length,
        }),
        'error',
      );
    }
    onSubmitted(
      Object.fromEntries([
        ...unsyncedDrafts.map(({id}) => [id, t('guides.selection.unsynced')]),
        ...failures.map(({id, error}) => [id, getErrorMessage(error)]),
      ]),
    );
    onClose();
  });

  const billedTotal = toMoney(
    sumBy(drafts, draft => toCents(draft.billedTotal)),
  );
  return (
    <FormSheet
      title={t('guides.selection.submitTitle')}
      subtitle={joinDetails(
        t('counts.guides', {count: drafts.length}),
        formatMoney(billedTotal),
      )}
      control={control}
      submitLabel={t('guides.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <SubmissionDateField control={control} name="submittedOn" />
    </FormSheet>
  );
};
