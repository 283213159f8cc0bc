import type { ReactElement } from 'react';
import {
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../design-system';
import { countCharacters } from '../../../shared/utils/text';

export interface FormTextFieldProps<Values extends FieldValues>
  extends
    Omit<TextFieldProps, 'defaultValue' | 'ref'>,
    Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> {
  /** Shows a count near the limit. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  characterLimit = Infinity,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const characterCount = countCharacters(field.value);

  return (
    <TextField
      note={
        characterCount > characterLimit * 0.75
          ? `${characterCount} / ${characterLimit}`
          : undefined
      }
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
