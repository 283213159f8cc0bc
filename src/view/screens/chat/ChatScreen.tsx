import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetThreadQuery } from '../../../shared/api/generatedApi';
import { useMessageHistoryQuery } from '../../../shared/api/messageHistoryApi';
import { QueryView } from '../../elements/QueryView';
import { Screen } from '../../elements/Screen';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { threadId } = route.params;
  const threadQuery = useGetThreadQuery({ id: threadId });
  const historyQuery = useMessageHistoryQuery(threadId);
  const thread = threadQuery.currentData;
  const messages = historyQuery.currentData;

  if (thread && messages) {
    return (
      <Conversation
        key={threadId}
        thread={thread}
        messages={messages}
        onRetryHistory={historyQuery.isError ? historyQuery.refetch : undefined}
      />
    );
  }

  const pendingQuery = {
    error: threadQuery.error ?? historyQuery.error,
    isFetching: threadQuery.isFetching || historyQuery.isFetching,
    refetch: () => Promise.all([threadQuery.refetch(), historyQuery.refetch()]),
  };

  return (
    <Screen>
      <QueryView query={pendingQuery} skeleton={<ChatSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
