import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Divider } from '../../../design-system';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { InboxSkeleton } from './InboxSkeleton';
import { ThreadRow } from './ThreadRow';
import { useInbox } from './useInbox';

export function InboxScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useInbox();

  return (
    <Screen variant="tab" title="Inbox">
      <PagedList
        query={query}
        skeleton={<InboxSkeleton />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
          />
        )}
        emptyState={
          <BrowseEmptyState
            icon={MessageCircle}
            title="No messages yet"
            message="Ask a seller a question or make an offer, and your chat will be here."
          />
        }
      />
    </Screen>
  );
}
