import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement } from 'react';
import { Button, Notice, SPACING } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationPermissionNotice(): ReactElement | null {
  const { permissions } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const buttonStyle = { marginTop: SPACING.sm };

  switch (status) {
    case 'requestable':
      return (
        <Notice
          icon={BellRing}
          title="Don't miss a sale or a reply"
          message="Allow notifications, and we'll tell you as things happen."
        >
          <Button
            label="Allow notifications"
            size="small"
            style={buttonStyle}
            onPress={requestPermission}
          />
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Notifications are off"
          message="To turn them on, open your phone's settings, choose Notifications and allow them for Rehang. Your alerts still appear under the bell on Home."
        >
          <Button
            label="Open phone settings"
            variant="secondary"
            size="small"
            style={buttonStyle}
            onPress={permissions.openSettings}
          />
        </Notice>
      );
    default:
      return null;
  }
}
