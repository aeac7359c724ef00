import {useTranslation} from 'react-i18next';
import {voidSchema, type PostedEntry} from '../../../../domain/api/ledger';
import {TextField} from '../../../components/form/TextField';
import {FormSheet} from '../../../components/overlay/FormSheet';
import {useVoidEntryMutation, type EntryKind} from '../../../network/ledgerApi';
import {useGuideActionForm, type GuideSheetProps} from './useGuideActionForm';

const schema = voidSchema.omit({version: true});

interface VoidSheetProps extends GuideSheetProps {
  kind: EntryKind;
  entry: PostedEntry;
  subtitle: string;
}

export const VoidSheet = ({
  kind,
  entry,
  subtitle,
  ...props
}: VoidSheetProps) => {
  const {t} = useTranslation();
  const [voidEntry] = useVoidEntryMutation();
  const {control, sheetProps} = useGuideActionForm(props, {
    schema,
    defaultValues: {reason: ''},
    save: ({reason, version}) =>
      voidEntry({kind, entryId: entry.id, reason, version}).unwrap(),
    successMessage: t(
      kind === 'payments'
        ? 'guideDetail.events.paymentVoided'
        : 'guideDetail.events.rejectionVoided',
    ),
  });
  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title={t(`guideDetail.void.${kind}`)}
      subtitle={subtitle}
      submitLabel={t(`guideDetail.void.${kind}`)}>
      <TextField
        control={control}
        name="reason"
        label={t('guideDetail.reason')}
        hint={t('guideDetail.voidHint')}
      />
    </FormSheet>
  );
};
