import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormEmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      rules={{ required: 'Enter your email address.' }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
