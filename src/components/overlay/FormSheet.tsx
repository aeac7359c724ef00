import type {ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Button} from '../Button';
import {FormError} from '../form/FormError';
import {ButtonRow} from '../layout/ButtonRow';
import {Sheet, type SheetProps} from './Sheet';
import {useConfirmDiscard} from './useConfirm';

interface FormSheetProps<Values extends FieldValues> extends Omit<
  SheetProps,
  'footer'
> {
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => unknown;
  isDestructive?: boolean;
  /** Offered beside a `stale_version` error. */
  onReload?: () => unknown;
  secondaryAction?: ReactNode;
}

/** A sheet around a form. It shows the form's root error and asks before discarding changes. */
export const FormSheet = <Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
  isDestructive,
  onReload,
  secondaryAction,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>) => {
  const {isDirty} = useFormState({control});
  const confirmDiscard = useConfirmDiscard();

  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  const footer = (
    <>
      <FormError control={control} onReload={onReload} />
      <ButtonRow>
        {secondaryAction}
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={submitLabel}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );
  return <Sheet {...sheetProps} onClose={requestClose} footer={footer} />;
};
