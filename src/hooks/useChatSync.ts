import { nanoid } from '@reduxjs/toolkit';
import { applyReadReceipt, INBOX_TAG } from '../shared/api/chatApi';
import { api } from '../shared/api/generatedApi';
import {
  receiveMessage,
  replaceMessage,
} from '../shared/api/messageHistoryApi';
import { publishPushMessage } from '../shared/realtime/pushSource';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';
import { useAccount } from './useAccount';
import { useOutboxPhotoCleanup } from './useOutboxPhotoCleanup';
import { useOutboxSender } from './useOutboxSender';

const { invalidateTags } = api.util;

/** Keeps the inbox and the open chats current, and sends the outbox, on every screen. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  const account = useAccount();

  useOutboxSender();
  useOutboxPhotoCleanup();

  useFrame('ready', () =>
    dispatch(invalidateTags(['Threads', 'Messages', 'Offers'])),
  );

  useFrame('message.new', message => {
    dispatch(receiveMessage(message));
    dispatch(
      invalidateTags(
        message.kind === 'user' ? [INBOX_TAG] : ['Threads', 'Offers'],
      ),
    );
  });

  useFrame('message.removed', message => {
    dispatch(replaceMessage(message));
    dispatch(invalidateTags([INBOX_TAG]));
  });

  useFrame('thread.read', receipt => {
    if (receipt.userId === account.id) {
      dispatch(invalidateTags([INBOX_TAG]));
    } else {
      dispatch(applyReadReceipt(receipt));
    }
  });

  useFrame('message.alert', ({ threadId, title, body }) => {
    publishPushMessage({
      id: nanoid(),
      title,
      body,
      path: `/threads/${threadId}`,
    });
  });

  // A refusal can mean that the thread has become read-only.
  useFrame('error', ({ request }) => {
    if (request?.type === 'message.send') {
      dispatch(invalidateTags(['Threads', 'Offers']));
    }
  });
}
