import { useNavigation } from '@react-navigation/native';
import { showToast } from '../design-system';
import { toApiError } from '../shared/api/apiError';
import {
  type ThreadDetail,
  useOpenItemThreadMutation,
  useOpenOrderThreadMutation,
} from '../shared/api/generatedApi';

interface ChatOpener {
  /** For a buyer. */
  openItemChat(itemId: string): void;
  /** For either party of the order. */
  openOrderChat(orderId: string): void;
  isOpening: boolean;
}

/** Gets or creates a thread and navigates to it. A refusal is shown as a toast. */
export function useOpenChat(): ChatOpener {
  const navigation = useNavigation();
  const [openItemThread, itemRequest] = useOpenItemThreadMutation();
  const [openOrderThread, orderRequest] = useOpenOrderThreadMutation();

  function showThread(request: Promise<ThreadDetail>): void {
    request.then(
      thread => navigation.navigate('Chat', { threadId: thread.id }),
      (error: unknown) => showToast(toApiError(error).message),
    );
  }

  return {
    openItemChat: itemId =>
      showThread(openItemThread({ body: { itemId } }).unwrap()),
    openOrderChat: orderId =>
      showThread(openOrderThread({ id: orderId }).unwrap()),
    isOpening: itemRequest.isLoading || orderRequest.isLoading,
  };
}
