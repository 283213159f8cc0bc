import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const isValueUnderTitle = useIsNarrowScreen() && icon !== undefined;
  const chevron = onPress && (
    <Icon icon={ChevronRight} size={18} color="textTertiary" />
  );
  const content = (
    <>
      {icon && (
        <IconTile
          icon={icon}
          size={36}
          tone={isDestructive ? 'danger' : 'info'}
        />
      )}
      {leading}
      <Column style={styles.texts}>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isValueUnderTitle && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </Column>
      {value !== undefined && !isValueUnderTitle && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
  value: { maxWidth: '55%' },
});
