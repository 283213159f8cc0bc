import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Column,
  createStylesHook,
  RADIUS,
  Row,
  SPACING,
  Text,
  useColors,
} from '../../../../design-system';

export function StageNotice({
  title,
  message,
}: {
  title: string;
  message?: string;
}): ReactElement {
  const styles = useStyles();

  return (
    <Column
      role="status"
      aria-live="polite"
      align="center"
      gap="xs"
      style={styles.notice}
    >
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={useColors().onHero} />
        <Text variant="heading" color="onHero">
          {title}
        </Text>
      </Row>
      {message !== undefined && (
        <Text variant="detail" color="onHero" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    maxWidth: 300,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroDeep,
  },
}));
