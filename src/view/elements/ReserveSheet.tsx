import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  ChoiceRow,
  Sheet,
  type SheetState,
  showToast,
  SkeletonRows,
  Text,
} from '../../design-system';
import { toApiError } from '../../shared/api/apiError';
import { useThreadsInfiniteQuery } from '../../shared/api/chatApi';
import {
  type ChatThread,
  useReserveForBuyerMutation,
  useReserveItemMutation,
} from '../../shared/api/generatedApi';
import { SubmitButton } from './form/SubmitButton';

interface ReserveFormProps {
  itemId: string;
  onClose(): void;
}

function ReserveForm({ itemId, onClose }: ReserveFormProps): ReactElement {
  const threadsQuery = useThreadsInfiniteQuery({ itemId });
  const [selectedThread, setSelectedThread] = useState<ChatThread>();
  const [reserveItem, itemRequest] = useReserveItemMutation();
  const [reserveForBuyer, buyerRequest] = useReserveForBuyerMutation();

  const request = selectedThread ? buyerRequest : itemRequest;
  const threads = (threadsQuery.currentData?.pages ?? [])
    .flatMap(page => page.items)
    .filter(thread => !thread.otherUser.deletedAt);

  async function submitReservation(): Promise<void> {
    const { error } = await (selectedThread
      ? reserveForBuyer({ id: selectedThread.id })
      : reserveItem({ id: itemId }));

    if (!error) {
      onClose();
      showToast(
        selectedThread
          ? `Reserved for ${selectedThread.otherUser.username}`
          : 'Marked as reserved',
      );
    }
  }

  return (
    <>
      <Text color="textSecondary">
        A reserved item is hidden from search until you undo it. Choose someone
        you've chatted with, and they alone can still buy it.
      </Text>
      <View role="radiogroup" aria-label="Reserve for">
        <ChoiceRow
          role="radio"
          label="No one in particular"
          isChecked={!selectedThread}
          onPress={() => setSelectedThread(undefined)}
        />
        {threads.map(thread => (
          <ChoiceRow
            key={thread.id}
            role="radio"
            label={thread.otherUser.username}
            leading={
              <Avatar
                name={thread.otherUser.username}
                imageUrl={thread.otherUser.avatarUrl}
                size={32}
              />
            }
            isChecked={thread.id === selectedThread?.id}
            onPress={() => setSelectedThread(thread)}
          />
        ))}
      </View>
      {threadsQuery.isLoading && <SkeletonRows rowCount={1} />}
      {threadsQuery.isError && (
        <Button
          label="Couldn't load your chats. Retry"
          variant="plain"
          onPress={threadsQuery.refetch}
        />
      )}
      {threadsQuery.hasNextPage && (
        <Button
          label="Show more"
          variant="plain"
          isLoading={threadsQuery.isFetching}
          onPress={threadsQuery.fetchNextPage}
        />
      )}
      <SubmitButton
        label="Reserve item"
        submission={{
          submit: submitReservation,
          isSubmitting: request.isLoading,
          error: request.isError ? toApiError(request.error) : undefined,
        }}
      />
    </>
  );
}

/** Reserves the seller's item, optionally for a buyer from one of its chats. */
export function ReserveSheet({
  itemId,
  isOpen,
  onClose,
}: SheetState & ReserveFormProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Reserve this item">
      <ReserveForm itemId={itemId} onClose={onClose} />
    </Sheet>
  );
}
