import { useState } from 'react';
import type { Notification } from '../../../shared/api/generatedApi';

/**
 * The ids of the notifications that have been unread since the screen opened.
 * Opening it marks them read on the server, so a refetch no longer tells them apart.
 */
export function useUnreadIds(notifications: Notification[]): string[] {
  const [unreadIds, setUnreadIds] = useState<string[]>([]);
  const newIds = notifications
    .filter(({ id, isRead }) => !isRead && !unreadIds.includes(id))
    .map(({ id }) => id);

  if (newIds.length > 0) {
    setUnreadIds([...unreadIds, ...newIds]);
  }

  return unreadIds;
}
