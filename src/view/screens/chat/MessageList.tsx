import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, type Ref, useEffect, useMemo, useRef } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  EmptyState,
  SCREEN_MARGIN,
  SPACING,
  Text,
  useColors,
} from '../../../design-system';
import type {
  Message,
  Offer,
  ThreadDetail,
} from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ListCell } from '../../elements/ListCell';
import { type ChatRow, createChatRows } from './chatRows';
import { type MessageHandlers, StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';
import { useEarlierMessages } from './useEarlierMessages';

interface MessageListProps extends MessageHandlers {
  thread: ThreadDetail;
  messages: Message[];
  offers: Offer[];
}

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
};

/** Lifts the messages with the keyboard, as far as the composer rises. */
function ChatScrollView(
  props: ScrollViewProps & { ref?: Ref<Animated.ScrollView> },
): ReactElement {
  return (
    <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />
  );
}

function getRowType(row: ChatRow): string {
  return row.type === 'stored' ? row.message.kind : row.type;
}

export function MessageList({
  thread,
  messages,
  offers,
  ...handlers
}: MessageListProps): ReactElement {
  const colors = useColors();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const outboxEntries = useAppSelector(state => state.outbox.entries);
  const rows = useMemo(
    () => createChatRows(thread, messages, outboxEntries),
    [thread, messages, outboxEntries],
  );
  const { hasPreviousPage, hasFailed, loadPreviousPage } = useEarlierMessages(
    messages[0],
  );
  const lastRow = rows.at(-1);
  const lastOwnKey = lastRow?.isOwn ? lastRow.key : undefined;

  // Sending returns to the end, however far back the user had scrolled.
  useEffect(() => {
    if (lastOwnKey) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastOwnKey]);

  if (rows.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={styles.emptyContent}
        keyboardDismissMode="on-drag"
      >
        <EmptyState
          icon={MessageCircle}
          title="Say hello"
          message="Ask about fit, condition or postage. Pay in Rehang, and buyer protection covers the order."
        />
      </ScrollView>
    );
  }

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    return (
      <Column
        gap="xs"
        align={row.isOwn ? 'flex-end' : 'flex-start'}
        style={styles.row}
      >
        {row.dayLabel !== undefined && (
          <Text
            role="heading"
            variant="footnote"
            color="textSecondary"
            style={styles.day}
          >
            {row.dayLabel}
          </Text>
        )}
        {row.type === 'stored' ? (
          <StoredMessage
            row={row}
            otherUser={thread.otherUser}
            offers={offers}
            {...handlers}
          />
        ) : (
          <UnsentMessage entry={row.entry} />
        )}
      </Column>
    );
  }

  const previousPageStatus = hasFailed ? (
    <Button
      label="Couldn't load earlier messages. Retry"
      variant="plain"
      size="small"
      onPress={loadPreviousPage}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading earlier messages"
      color={colors.textTertiary}
    />
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      role="log"
      aria-label="Messages"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={getRowType}
      renderItem={renderRow}
      renderScrollComponent={ChatScrollView}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadPreviousPage}
      onStartReachedThreshold={1}
      ListHeaderComponent={hasPreviousPage ? previousPageStatus : null}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  emptyContent: { flexGrow: 1 },
  row: { paddingVertical: SPACING.xs },
  day: { alignSelf: 'center', marginVertical: SPACING.xs },
});
