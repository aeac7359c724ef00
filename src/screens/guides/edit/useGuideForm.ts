import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import type {CreateGuideRequest, Guide} from '../../../../domain/api/guides';
import {createFieldError} from '../../../../domain/errors';
import {sumBy} from '../../../../domain/money';
import {useToast} from '../../../components/overlay/ToastProvider';
import {
  useCreateGuideMutation,
  useLazyGetGuideQuery,
  useSubmitGuideMutation,
  useUpdateGuideMutation,
} from '../../../network/guidesApi';
import {useAppNavigation} from '../../../routes/stack';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToday} from '../../../shared/hooks/useToday';
import {useUnsavedChangesGuard} from '../../../shared/hooks/useUnsavedChangesGuard';
import {ROUTES} from '../../../shared/utils/routes';
import {calculateItemTotal} from '../ItemRow';
import {
  guideFormSchema,
  mergeFormValues,
  toFormValues,
  type GuideFormValues,
} from './guideFormValues';

/** The guide form's state and actions. `guide` is undefined for a new guide. */
export const useGuideForm = (
  guide: Guide | undefined,
  prefill: Partial<CreateGuideRequest>,
) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const [createGuide] = useCreateGuideMutation();
  const [updateGuide] = useUpdateGuideMutation();
  const [submitGuide] = useSubmitGuideMutation();
  const [fetchGuide] = useLazyGetGuideQuery();

  const [guideId] = useState(() => guide?.id ?? createUuid());
  // The version that the edits are based on. A background refetch must not advance it.
  const [baseGuide, setBaseGuide] = useState(guide);
  const form = useSchemaForm(
    guideFormSchema,
    toFormValues(guide ?? prefill, today),
  );
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const saveGuide = async (values: GuideFormValues) => {
    const request = baseGuide
      ? updateGuide({...values, guideId, version: baseGuide.version})
      : createGuide({...values, id: guideId});
    const savedGuide = await request.unwrap();
    setBaseGuide(savedGuide);
    return savedGuide;
  };

  const leaveForm = (message: string) => {
    showToast(message);
    disableGuard();
    if (guide) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.GuideDetail, {guideId});
    }
  };

  const handleSave = form.createSubmitHandler(async values => {
    const {status} = await saveGuide(values);
    leaveForm(
      t(status === 'draft' ? 'guideEdit.draftSaved' : 'guideEdit.saved'),
    );
  });

  const handleSubmit = form.createSubmitHandler(async values => {
    if (sumBy(values.items, calculateItemTotal) === 0) {
      throw createFieldError('items', 'items_required').body;
    }
    const {version} = await saveGuide(values);
    await submitGuide({
      guideId,
      version,
      submittedOn: values.submittedOn,
    }).unwrap();
    leaveForm(t('guides.submitted'));
  });

  const handleReload = async () => {
    const latestGuide = await fetchGuide(guideId).unwrap();
    const latestValues = toFormValues(latestGuide, today);
    const mergedValues = mergeFormValues(
      toFormValues(baseGuide ?? prefill, today),
      form.getValues(),
      latestValues,
    );
    setBaseGuide(latestGuide);
    form.reset(latestValues);
    form.reset(mergedValues, {keepDefaultValues: true});
    showToast(t('guideEdit.reloaded'));
  };

  return {
    control: form.control,
    isDraft: !baseGuide || baseGuide.status === 'draft',
    handleSave,
    handleSubmit,
    handleReload,
  };
};
