import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../design-system';
import { useGetUnreadNotificationCountQuery } from '../../shared/api/generatedApi';

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const { data } = useGetUnreadNotificationCountQuery();

  return (
    <IconButton
      icon={Bell}
      accessibilityLabel="Notifications"
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
