import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field.component';

type FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
  Omit<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'>;

/** A `TextField` bound to a react-hook-form field. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  ...fieldProps
}: FormFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
