import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton, SPACING } from '../../../design-system';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label="Password"
      rules={{ required: 'Enter your password.' }}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <View style={{ marginRight: -SPACING.md }}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
