import { useState } from 'react';
import { api, type Message } from '../../../shared/api/generatedApi';
import { addToHistory } from '../../../shared/api/messageHistoryApi';
import { useAppDispatch } from '../../../shared/redux/hooks';

interface EarlierMessages {
  hasPreviousPage: boolean;
  hasFailed: boolean;
  loadPreviousPage(): Promise<void>;
}

/** Extends a thread's history backwards, one page at a time. */
export function useEarlierMessages(
  firstMessage: Message | undefined,
): EarlierMessages {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  async function loadPreviousPage(): Promise<void> {
    if (!firstMessage?.previousId) {
      return;
    }

    setHasFailed(false);
    const { threadId, id: beforeId } = firstMessage;
    const { data: page } = await dispatch(
      api.endpoints.listMessages.initiate(
        { id: threadId, beforeId },
        { subscribe: false },
      ),
    );

    if (page) {
      dispatch(addToHistory(threadId, page.items));
    } else {
      setHasFailed(true);
    }
  }

  return {
    hasPreviousPage: Boolean(firstMessage?.previousId),
    hasFailed,
    loadPreviousPage,
  };
}
