import { useEffect, useMemo } from 'react';
import { isTransientFailure } from '../../../shared/api/apiError';
import { useGetThreadQuery } from '../../../shared/api/generatedApi';
import { useMessageHistoryQuery } from '../../../shared/api/messageHistoryApi';
import {
  type ConversationData,
  conversationViewed,
  selectCachedConversation,
} from '../../../shared/redux/chatCacheSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

interface ConversationQuery {
  currentData: ConversationData | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** A thread with its messages, from the persisted copy while the server is unreachable. */
export function useConversation(threadId: string): ConversationQuery {
  const dispatch = useAppDispatch();
  const threadQuery = useGetThreadQuery({ id: threadId });
  const historyQuery = useMessageHistoryQuery(threadId);
  const thread = threadQuery.currentData;
  const messages = historyQuery.currentData;
  const error = threadQuery.error ?? historyQuery.error;
  const conversation = useMemo(
    () => thread && messages && { thread, messages },
    [thread, messages],
  );
  const cachedConversation = useAppSelector(state =>
    isTransientFailure(error)
      ? selectCachedConversation(state, threadId)
      : undefined,
  );

  useEffect(() => {
    if (conversation) {
      dispatch(conversationViewed(conversation));
    }
  }, [conversation, dispatch]);

  return {
    currentData: conversation ?? cachedConversation,
    error,
    isFetching: threadQuery.isFetching || historyQuery.isFetching,
    refetch: () => Promise.all([threadQuery.refetch(), historyQuery.refetch()]),
  };
}
