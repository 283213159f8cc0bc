import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { type FormTextFieldProps } from '../../elements/form/FormTextField';

export function NewPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormPasswordField
      label="New password"
      rules={{ required: 'Choose a new password.' }}
      hint="At least 8 characters."
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
