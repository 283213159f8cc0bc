import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useContext, useEffect } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  Divider,
  EmptyState,
  IconTile,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { OpenPathContext } from '../../../navigation/OpenPathContext';
import type { ScreenProps } from '../../../navigation/routes';
import {
  type Notification,
  useMarkNotificationsReadMutation,
} from '../../../shared/api/generatedApi';
import { useNotificationsInfiniteQuery } from '../../../shared/api/notificationsApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { PagedList } from '../../elements/PagedList';
import { Thumbnail } from '../../elements/PhotoView';
import { Screen } from '../../elements/Screen';
import { useUnreadIds } from './useUnreadIds';

function NotificationRow({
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

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const query = useNotificationsInfiniteQuery(undefined);
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const notifications =
    query.currentData?.pages.flatMap(page => page.items) ?? [];
  const unreadIds = useUnreadIds(notifications);
  const [newest] = notifications;
  const lastReadId =
    isFocused && newest && !newest.isRead ? newest.id : undefined;

  useEffect(() => {
    if (lastReadId) {
      void markRead({ body: { lastReadId } });
    }
  }, [lastReadId, markRead]);

  return (
    <Screen title="Notifications">
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isUnread={unreadIds.includes(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        emptyState={
          <EmptyState
            icon={Bell}
            title="You're all caught up"
            message="Sales, deliveries and search alerts will appear here."
            action={{
              label: 'Browse items',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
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
