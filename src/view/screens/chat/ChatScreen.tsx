import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryFallback } from '../../elements/QueryView';
import { Screen } from '../../elements/Screen';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';
import { useConversation } from './useConversation';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { threadId } = route.params;
  const query = useConversation(threadId);

  if (query.currentData) {
    return (
      <Conversation
        key={threadId}
        {...query.currentData}
        onRetryHistory={query.error ? query.refetch : undefined}
      />
    );
  }

  return (
    <Screen>
      <QueryFallback query={query} skeleton={<ChatSkeleton />} />
    </Screen>
  );
}
