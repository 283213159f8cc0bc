import { type ReactElement, useState } from 'react';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  Text,
  useSheet,
} from '../../../design-system';
import { useBlockUser } from '../../../hooks/useBlockUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  type Message,
  type Offer,
  type ThreadDetail,
  useListThreadOffersQuery,
} from '../../../shared/api/generatedApi';
import { MakeOfferSheet } from '../../elements/MakeOfferSheet';
import { Screen } from '../../elements/Screen';
import { useReportSheet } from '../../elements/useReportSheet';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { isOfferOpen } from './isOfferOpen';
import { MessageList } from './MessageList';
import { PinnedItem } from './PinnedItem';
import { useMarkRead } from './useMarkRead';
import { useMessageActions } from './useMessageActions';

interface ConversationProps {
  thread: ThreadDetail;
  messages: Message[];
  /** Set while the messages may be incomplete, because a catch-up failed. */
  onRetryHistory?(): void;
}

export function Conversation({
  thread,
  messages,
  onRetryHistory,
}: ConversationProps): ReactElement {
  const isOnline = useIsOnline();
  const offersQuery = useListThreadOffersQuery({ id: thread.id });
  const offers = offersQuery.currentData ?? [];
  const onRetry =
    onRetryHistory ?? (offersQuery.isError ? offersQuery.refetch : undefined);
  const block = useBlockUser(thread.otherUser);
  const report = useReportSheet();
  const messageActions = useMessageActions(({ id }) =>
    report.open({ type: 'message', id }),
  );
  const offerSheet = useSheet();
  const [counteredOffer, setCounteredOffer] = useState<Offer>();

  useMarkRead(thread.id, messages);

  function openOfferSheet(offer?: Offer): void {
    setCounteredOffer(offer);
    offerSheet.open();
  }

  const onMakeOffer = thread.availableActions.includes('offer')
    ? () => openOfferSheet()
    : undefined;
  const hasOpenOffer = offers.some(isOfferOpen);

  return (
    <Screen
      header={
        <ChatHeader
          user={thread.otherUser}
          blockAction={block.menuAction}
          onReport={() =>
            report.open({ type: 'user', id: thread.otherUser.id })
          }
          onMakeOffer={onMakeOffer}
        />
      }
    >
      <PinnedItem thread={thread} />
      <MessageList
        thread={thread}
        messages={messages}
        offers={offers}
        onCounter={openOfferSheet}
        onOpenMenu={messageActions.openMenu}
        onOpenPhoto={messageActions.openPhoto}
      />
      <ActionBar>
        {isOnline && onRetry && (
          <Button
            label="Couldn't update this chat. Retry"
            variant="plain"
            size="small"
            onPress={onRetry}
          />
        )}
        {thread.readOnlyReason === null ? (
          <Composer
            threadId={thread.id}
            onMakeOffer={hasOpenOffer ? undefined : onMakeOffer}
          />
        ) : (
          <>
            <Text variant="detail" color="textSecondary" align="center">
              {block.isBlocked
                ? `You've blocked ${thread.otherUser.username}.`
                : thread.readOnlyReason}
            </Text>
            {block.isBlocked && (
              <Button
                label="Unblock"
                variant="secondary"
                size="small"
                onPress={block.menuAction.onPress}
              />
            )}
          </>
        )}
      </ActionBar>
      <MakeOfferSheet
        {...offerSheet}
        item={thread.item}
        counteredOffer={counteredOffer}
      />
      <ConfirmSheet {...block.confirmSheet} />
      {messageActions.overlays}
      {report.sheet}
    </Screen>
  );
}
