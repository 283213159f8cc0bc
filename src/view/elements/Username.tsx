import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Row,
  Text,
  type TextProps,
  useIsLargeText,
} from '../../design-system';
import type { User } from '../../shared/api/generatedApi';

interface UsernameProps extends Pick<TextProps, 'variant' | 'color' | 'role'> {
  user: Pick<User, 'username' | 'verified'>;
}

export function Username({ user, ...textProps }: UsernameProps): ReactElement {
  const lineCount = useIsLargeText() ? 2 : 1;

  return (
    <Row gap="xs" style={styles.row}>
      <Text
        weight="bold"
        numberOfLines={lineCount}
        style={styles.name}
        {...textProps}
      >
        {user.username}
      </Text>
      {user.verified && (
        <View accessible role="img" aria-label="Verified">
          <Icon
            icon={BadgeCheck}
            size={textProps.variant === 'title' ? 22 : 17}
            color={textProps.color ?? 'link'}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  name: { minWidth: 0 },
});
