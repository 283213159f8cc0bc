import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStylesHook, useColors } from '../theme';
import { FONTS, RADIUS, SPACING } from '../tokens';
import { Field, type FieldProps } from './Field';
import { IsInSheetContext } from './Sheet';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps, FieldProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  note,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <Field label={label} note={note} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.link}
          maxFontSizeMultiplier={2}
          // Otherwise the keyboard closes and reopens between fields.
          submitBehavior={
            inputProps.returnKeyType === 'next' ? 'submit' : undefined
          }
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
