import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {z} from 'zod';
import {describeIssue} from '../../../domain/api/validation';
import {isApiError} from '../../network/apiError';
import {useErrorMessage} from './useErrorMessage';

/** A form validated by the schema that the server uses. Its values are the request body. */
export const useSchemaForm = <Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) => {
  const getErrorMessage = useErrorMessage();
  const form = useForm<Values>({
    defaultValues,
    resolver: zodResolver(
      schema,
      {error: issue => getErrorMessage(describeIssue(issue))},
      {raw: true},
    ),
  });

  /** Shows a field error under its field, and any other error as `errors.root`. */
  const showError = (error: unknown) => {
    const apiError = isApiError(error) ? error : undefined;
    const fieldErrors = Object.entries(apiError?.fields ?? {}).filter(
      ([path]) => path.split('.')[0] in form.getValues(),
    );
    for (const [path, detail] of fieldErrors) {
      form.setError(
        path as Path<Values>,
        {type: detail.code, message: getErrorMessage(detail)},
        {shouldFocus: true},
      );
    }
    if (fieldErrors.length === 0) {
      form.setError('root', {
        type: apiError?.code,
        message: getErrorMessage(error),
      });
    }
  };

  /** Returns a press handler that validates, calls `save` and shows whatever it throws. */
  const createSubmitHandler = (save: (values: Values) => unknown) => () =>
    form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        showError(error);
      }
    })();

  return {...form, createSubmitHandler, showError};
};
