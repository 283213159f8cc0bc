import {
  type Message,
  type Photo,
  useListMessagesQuery,
} from '../../../shared/api/generatedApi';

interface FreshPhoto {
  photo: Photo | null;
  /** Changes with each response, also when the URLs stay the same. */
  fetchedAtMs: number | undefined;
}

/** Signed URLs expire while a chat stays open, so this reads `message` again when `isEnabled`. */
export function useFreshPhoto(message: Message, isEnabled = true): FreshPhoto {
  const { currentData, fulfilledTimeStamp } = useListMessagesQuery(
    { id: message.threadId, afterId: message.previousId ?? '0', limit: 1 },
    { skip: !isEnabled },
  );

  return {
    photo: currentData?.items[0]?.photo ?? message.photo,
    fetchedAtMs: fulfilledTimeStamp,
  };
}
