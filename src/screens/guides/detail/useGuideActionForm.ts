import {useRef, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import type {Guide} from '../../../../domain/api/guides';
import {createErrorDetail} from '../../../../domain/errors';
import {useToast} from '../../../components/overlay/ToastProvider';
import {hasErrorCode} from '../../../network/apiError';
import {useLazyGetGuideQuery} from '../../../network/guidesApi';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';

export interface GuideSheetProps {
  guide: Guide;
  onClose: () => void;
}

interface GuideActionOptions<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Sends the request. It resolves to undefined when the user cancels, which keeps the sheet open. */
  save: (
    values: NoInfer<Values> & {guideId: string; version: number},
  ) => Promise<Guide | undefined>;
  successMessage: string;
}

const hasRecord = ({payments, rejections}: Guide, id: string | undefined) =>
  [
    ...payments,
    ...rejections,
    ...rejections.flatMap(rejection => rejection.disputes),
  ].some(record => record.id === id);

/** The form of a sheet that writes to a guide. After a version conflict it can reload the guide and keep the input. */
export const useGuideActionForm = <Values extends FieldValues>(
  {guide: initialGuide, onClose}: GuideSheetProps,
  {schema, defaultValues, save, successMessage}: GuideActionOptions<Values>,
) => {
  const showToast = useToast();
  const [fetchGuide] = useLazyGetGuideQuery();
  const [guide, setGuide] = useState(initialGuide);
  const {control, createSubmitHandler, clearErrors} = useSchemaForm(
    schema,
    defaultValues,
  );

  /** The JSON of each submission that got no response. */
  const unconfirmedValues = useRef<string[]>([]);

  /** The server ignores the body of a repeated create, which would silently drop an edit. */
  const assertEditCanBeSaved = async (values: Values) => {
    const isEdited = unconfirmedValues.current.some(
      json => json !== JSON.stringify(values),
    );
    if (isEdited && hasRecord(await fetchGuide(guide.id).unwrap(), values.id)) {
      throw createErrorDetail('already_recorded');
    }
  };

  const onSubmit = createSubmitHandler(async values => {
    await assertEditCanBeSaved(values);
    try {
      if (await save({...values, guideId: guide.id, version: guide.version})) {
        showToast(successMessage);
        onClose();
      }
    } catch (error) {
      if (hasErrorCode(error, 'network')) {
        unconfirmedValues.current.push(JSON.stringify(values));
      }
      throw error;
    }
  });

  const onReload = async () => {
    setGuide(await fetchGuide(guide.id).unwrap());
    clearErrors();
  };

  return {guide, control, sheetProps: {control, onSubmit, onReload, onClose}};
};
