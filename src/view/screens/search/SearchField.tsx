import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput } from 'react-native';
import {
  createStylesHook,
  ELEVATION,
  Icon,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../../../design-system';
import type { SearchRequest } from '../../../shared/redux/searchSlice';

const MAX_TEXT_LENGTH = 300;

const APPEARANCES = {
  keywords: { icon: Search, placeholder: 'Search items or brands' },
  interpretation: { icon: Sparkles, placeholder: 'Describe what you want' },
};

interface SearchFieldProps extends SearchRequest {
  onChangeText(text: string): void;
  onSubmit(): void;
  ref: Ref<TextInput>;
}

export function SearchField({
  text,
  mode,
  onChangeText,
  onSubmit,
  ref,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { icon, placeholder } = APPEARANCES[mode];
  const isDescription = mode === 'interpretation';

  return (
    <Row
      gap="sm"
      style={[styles.box, (isFocused || isDescription) && styles.highlighted]}
    >
      <Icon icon={icon} color={isDescription ? 'link' : 'textTertiary'} />
      <TextInput
        ref={ref}
        aria-label="Search"
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.link}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        multiline
        blurOnSubmit
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          accessibilityLabel="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: ELEVATION.raised,
  },
  highlighted: { borderColor: colors.link },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 120,
    paddingHorizontal: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    color: colors.text,
  },
}));
