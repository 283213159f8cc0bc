import { useGetUnreadMessageCountQuery } from '../shared/api/generatedApi';

export function useUnreadMessageCount(): number {
  return useGetUnreadMessageCountQuery().data?.unreadCount ?? 0;
}
