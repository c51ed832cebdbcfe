import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

export interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  name: string;
}

export function FormTextField({
  name,
  ...fieldProps
}: FormTextFieldProps): ReactNode {
  const { value, error, onChange } = useFormField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
