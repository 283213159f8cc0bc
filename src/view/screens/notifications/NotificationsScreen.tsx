import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect } from 'react';
import { Divider } from '../../../design-system';
import { useMarkNotificationsReadMutation } from '../../../shared/api/generatedApi';
import { useNotificationsInfiniteQuery } from '../../../shared/api/notificationsApi';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { NotificationRow } from './NotificationRow';
import { useUnreadIds } from './useUnreadIds';

export function NotificationsScreen(): ReactElement {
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
          <BrowseEmptyState
            icon={Bell}
            title="You're all caught up"
            message="Sales, deliveries and search alerts will appear here."
          />
        }
      />
    </Screen>
  );
}
