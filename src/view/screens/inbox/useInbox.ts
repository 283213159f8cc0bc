import { useMemo } from 'react';
import { isTransientFailure } from '../../../shared/api/apiError';
import { useThreadsInfiniteQuery } from '../../../shared/api/chatApi';
import type { ChatThread } from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { PagedQuery } from '../../elements/PagedList';

/** The user's threads, from the persisted first page while the server is unreachable. */
export function useInbox(): PagedQuery<ChatThread> {
  const query = useThreadsInfiniteQuery({});
  const cachedThreads = useAppSelector(state => state.chatCache.threads);
  const cachedData = useMemo(
    () => ({ pages: [{ items: cachedThreads, nextCursor: null }] }),
    [cachedThreads],
  );

  return isTransientFailure(query.error) && cachedThreads.length > 0
    ? { ...query, currentData: query.currentData ?? cachedData }
    : query;
}
