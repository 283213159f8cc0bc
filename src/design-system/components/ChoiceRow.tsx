import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  error?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  label,
  description,
  error,
  leading,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View
        style={[
          styles.indicator,
          styles[role],
          isChecked && styles.checked,
          error !== undefined && styles.invalid,
        ]}
      >
        {isChecked && <Icon icon={Check} size={15} color="onPrimary" />}
      </View>
      {leading}
      <Column isFlexible>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {error !== undefined && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  indicator: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: RADIUS.badge },
  invalid: { borderColor: colors.danger },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
