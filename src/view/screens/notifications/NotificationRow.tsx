import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  IconTile,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { OpenPathContext } from '../../../navigation/OpenPathContext';
import type { Notification } from '../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { Thumbnail } from '../../elements/PhotoView';

export function NotificationRow({
  notification,
  isUnread,
}: {
  notification: Notification;
  isUnread: boolean;
}): ReactElement {
  const styles = useStyles();
  const openPath = useContext(OpenPathContext);
  const { photo, title, body, createdAt, path } = notification;

  return (
    <Touchable role="link" onPress={() => openPath(path)} style={styles.row}>
      {photo ? (
        <Thumbnail photo={photo} size={52} />
      ) : (
        <IconTile icon={path === '/wallet' ? Landmark : Bell} size={52} />
      )}
      <Column isFlexible style={styles.texts}>
        <Text variant="label" weight={isUnread ? 'bold' : 'semibold'}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {body}
        </Text>
        <Text variant="footnote" color="textTertiary">
          {formatDayAndTime(createdAt)}
        </Text>
      </Column>
      {isUnread && (
        <View role="img" aria-label="Unread" style={styles.unreadDot} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
