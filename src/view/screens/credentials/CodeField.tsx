import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../design-system';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../elements/form/FormTextField';

/** One field instead of six boxes, so that pasting, autofill and screen readers all work. */
export function CodeField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="6-digit code"
      rules={{ required: 'Enter the code from the email.' }}
      hint="It works for 10 minutes. Check your junk folder too."
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
