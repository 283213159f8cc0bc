import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SPACING, Text } from '../../../design-system';

const STEP_PERCENT = 5;
const MAX_PERCENT = 50;

interface DiscountStepperProps {
  label: string;
  /** 0 means no discount. */
  percent: number;
  onChange(percent: number): void;
}

export function DiscountStepper({
  label,
  percent,
  onChange,
}: DiscountStepperProps): ReactElement {
  return (
    <Row isWrapping justify="space-between" gap="sm" style={styles.row}>
      <Text weight="medium">{label}</Text>
      <Row>
        <IconButton
          icon={Minus}
          accessibilityLabel={`Lower the discount for ${label}`}
          isDisabled={percent === 0}
          onPress={() => onChange(Math.max(0, percent - STEP_PERCENT))}
        />
        <Text
          role="status"
          weight="bold"
          color={percent === 0 ? 'textTertiary' : 'text'}
          align="center"
          style={styles.value}
        >
          {percent === 0 ? 'None' : `${percent}%`}
        </Text>
        <IconButton
          icon={Plus}
          accessibilityLabel={`Raise the discount for ${label}`}
          isDisabled={percent === MAX_PERCENT}
          onPress={() =>
            onChange(Math.min(MAX_PERCENT, percent + STEP_PERCENT))
          }
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  value: { minWidth: 56, paddingHorizontal: SPACING.xs },
});
