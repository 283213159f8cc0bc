import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import {
  createStylesHook,
  Icon,
  RADIUS,
  Row,
  SCREEN_MARGIN,
  SPACING,
  Text,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();

  if (useIsOnline()) {
    return null;
  }

  return (
    <Row role="status" gap="sm" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        You're offline
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.warningTint,
  },
}));
