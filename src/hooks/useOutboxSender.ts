import { useEffect } from 'react';
import { toApiError } from '../shared/api/apiError';
import { uploadPhoto } from '../shared/api/uploadPhoto';
import { useFrame, useRealtime } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import {
  messageDequeued,
  messagePhotoUploaded,
  messageRefused,
  type OutboxEntry,
  selectNextEntry,
} from '../shared/redux/outboxSlice';
import type { AppThunk } from '../shared/redux/store';
import { useIsOnline } from './useIsOnline';

/** The server stores a `clientMessageId` once, so a resend is always safe. */
const RESEND_INTERVAL_MS = 10_000;

function uploadEntryPhoto(
  clientMessageId: string,
  fileName: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const photoUrl = await dispatch(
        uploadPhoto({ fileName, purpose: 'message' }),
      );
      dispatch(messagePhotoUploaded({ clientMessageId, photoUrl }));
    } catch (error) {
      // Offline, the entry stays queued and the upload starts again on reconnection.
      if (getState().api.config.online) {
        dispatch(
          messageRefused({
            clientMessageId,
            errorMessage: toApiError(error).message,
          }),
        );
      }
    }
  };
}

/** Sends the outbox one entry at a time, each after the previous one's acknowledgement. */
export function useOutboxSender(): void {
  const dispatch = useAppDispatch();
  const client = useRealtime();
  const isOnline = useIsOnline();
  const nextEntry = useAppSelector(selectNextEntry);

  useEffect(() => {
    if (!nextEntry || !isOnline) {
      return undefined;
    }

    const { clientMessageId, threadId, text, photoFileName, photoUrl } =
      nextEntry;

    if (photoFileName && !photoUrl) {
      void dispatch(uploadEntryPhoto(clientMessageId, photoFileName));
      return undefined;
    }

    function sendEntry(): void {
      client.sendFrame('message.send', {
        threadId,
        clientMessageId,
        text,
        photoUrl,
      });
    }

    sendEntry();
    const timer = setInterval(sendEntry, RESEND_INTERVAL_MS);
    const unsubscribe = client.subscribe('ready', sendEntry);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [client, dispatch, isOnline, nextEntry]);

  useFrame('message.new', ({ clientMessageId }) => {
    if (clientMessageId) {
      dispatch(messageDequeued({ clientMessageId }));
    }
  });

  useFrame('error', ({ request, message }) => {
    if (request?.type === 'message.send') {
      const { clientMessageId } = request.data as OutboxEntry;
      dispatch(messageRefused({ clientMessageId, errorMessage: message }));
    }
  });
}
