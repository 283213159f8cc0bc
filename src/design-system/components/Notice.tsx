import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = CircleAlert,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const colors = useColors();

  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap="md"
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors.border },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <Column isFlexible gap="xs">
        {title !== undefined && (
          <Text variant="label" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={foreground}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
