import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabSwitcherProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function TabSwitcher<Value extends string>({
  tabs,
  value,
  onChange,
}: TabSwitcherProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <Row role="tablist" isWrapping style={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;

        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <Text
              variant="heading"
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textTertiary'}
            >
              {tab.label}
            </Text>
            <View
              style={[styles.underline, isSelected && styles.selectedUnderline]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { columnGap: SPACING.xl - SPACING.xs, flexShrink: 1 },
  tab: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2 },
  underline: { height: 3, borderRadius: RADIUS.pill },
  selectedUnderline: { backgroundColor: colors.primary },
}));
