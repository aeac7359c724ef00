import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createFieldError} from '../../../../domain/errors';
import {sumBy} from '../../../../domain/money';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useLazyGetGuideQuery} from '../../../network/guidesApi';
import {useSubmitGuideMutation} from '../../../network/ledgerApi';
import {useAppNavigation} from '../../../routes/stack';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToday} from '../../../shared/hooks/useToday';
import {useUnsavedChangesGuard} from '../../../shared/hooks/useUnsavedChangesGuard';
import {saveGuide, saveOrQueueDraft} from '../../../shared/redux/guideThunks';
import {useAppDispatch} from '../../../shared/redux/hooks';
import {ROUTES} from '../../../shared/utils/routes';
import {calculateItemTotal} from '../ItemRow';
import {
  guideFormSchema,
  mergeFormValues,
  toFormValues,
  toGuideFields,
  type GuideFormValues,
} from './guideFormValues';
import {useGuideWrite, type GuideFormSource} from './useGuideWrite';

/** The guide form's state and actions. */
export const useGuideForm = (source: GuideFormSource) => {
  const {queuedDraft, guide, prefill = {}} = source;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const [submitGuide] = useSubmitGuideMutation();
  const [fetchGuide] = useLazyGetGuideQuery();

  const {guideId, baseFields, startWrite, setBaseGuide} = useGuideWrite(source);
  const isNew = !guide && !queuedDraft;
  const [isDraft, setIsDraft] = useState(!guide || guide.status === 'draft');
  const form = useSchemaForm(
    guideFormSchema,
    toFormValues(queuedDraft?.fields ?? guide ?? prefill, today),
  );
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const showRefusal = useEffectEvent(() => {
    if (queuedDraft?.error) {
      form.showError(queuedDraft.error);
    }
  });
  useEffect(() => showRefusal(), []);

  /** Only a draft can be queued; a submitted guide needs a connection. */
  const saveValues = async (values: GuideFormValues) => {
    const write = startWrite(toGuideFields(values));
    if (isDraft) {
      showToast(
        t(`guideEdit.draft.${await dispatch(saveOrQueueDraft(write))}`),
      );
    } else {
      await dispatch(saveGuide(write));
      showToast(t('guideEdit.saved'));
    }
  };

  const leaveForm = () => {
    disableGuard();
    if (isNew) {
      navigation.replace(ROUTES.GuideDetail, {guideId});
    } else {
      navigation.goBack();
    }
  };

  const handleSave = form.createSubmitHandler(async values => {
    await saveValues(values);
    leaveForm();
  });

  const handleSaveAndAdd = form.createSubmitHandler(async values => {
    await saveValues(values);
    disableGuard();
    const {agreementId, doctorId, companyId, serviceDate} = values;
    navigation.replace(ROUTES.GuideEdit, {
      prefill: {agreementId, doctorId, companyId, serviceDate},
    });
  });

  const handleSubmit = form.createSubmitHandler(async values => {
    if (sumBy(values.items, calculateItemTotal) === 0) {
      throw createFieldError('items', 'items_required').body;
    }
    const savedGuide = await dispatch(
      saveGuide(startWrite(toGuideFields(values))),
    );
    setBaseGuide(savedGuide);
    // The guide is no draft when an earlier attempt submitted it and the response was lost.
    if (savedGuide.status === 'draft') {
      const {version} = savedGuide;
      await submitGuide({
        guideId,
        version,
        submittedOn: values.submittedOn,
      }).unwrap();
    }
    showToast(t('guides.submitted'));
    leaveForm();
  });

  const handleReload = async () => {
    const latestGuide = await fetchGuide(guideId).unwrap();
    const latestValues = toFormValues(latestGuide, today);
    const mergedValues = mergeFormValues(
      toFormValues(baseFields ?? prefill, today),
      form.getValues(),
      latestValues,
    );
    setBaseGuide(latestGuide);
    setIsDraft(latestGuide.status === 'draft');
    form.reset(latestValues);
    form.reset(mergedValues, {keepDefaultValues: true});
    showToast(t('guideEdit.reloaded'));
  };

  return {
    form,
    isNew,
    isDraft,
    handleSave,
    handleSaveAndAdd,
    handleSubmit,
    handleReload,
  };
};
