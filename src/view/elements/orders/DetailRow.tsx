import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, SPACING, Text, Touchable } from '../../../design-system';
import { SplitRow } from '../SplitRow';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  description?: string;
  /** Makes the whole row a button. */
  action?: { label: string; onPress(): void };
}

/** A row of a `ListGroup`, such as "Deliver to: 14 Example Road". */
export function DetailRow({
  icon,
  label,
  value,
  description,
  action,
}: DetailRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} />
      <SplitRow
        trailing={
          action && (
            <Text variant="label" color="link">
              {action.label}
            </Text>
          )
        }
      >
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" weight="bold">
          {value}
        </Text>
        {description !== undefined && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </SplitRow>
    </>
  );

  if (!action) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Touchable onPress={() => action.onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md + 2,
  },
});
