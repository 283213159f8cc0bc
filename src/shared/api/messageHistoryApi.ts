import type { AppThunk } from '../redux/store';
import { compareIds } from '../utils/compareIds';
import { api, type Message } from './generatedApi';
import type { Page } from './pagedQuery';

const PAGE_SIZE = 60;

/** Returns the union of two runs of a thread's messages, oldest first. */
function mergeMessages(messages: Message[], newMessages: Message[]): Message[] {
  const messagesById = new Map(
    [...messages, ...newMessages].map(message => [message.id, message]),
  );

  return [...messagesById.values()].sort((first, second) =>
    compareIds(first.id, second.id),
  );
}

function selectHistory(
  state: unknown,
  threadId: string,
): Message[] | undefined {
  const select = historyApi.endpoints.messageHistory.select(threadId);
  return select(state as Parameters<typeof select>[0]).data;
}

/** A thread's history is a run of messages without gaps, oldest first. */
const historyApi = api.injectEndpoints({
  endpoints: build => ({
    messageHistory: build.query<Message[], string>({
      // The first fetch takes the latest page. A refetch takes everything after the last id.
      async queryFn(threadId, { getState }, _, sendRequest) {
        const afterId: string | undefined = selectHistory(
          getState(),
          threadId,
        )?.at(-1)?.id;
        let messages: Message[] = [];
        let cursor: string | null = null;

        do {
          const { data, error } = await sendRequest({
            url: `/threads/${threadId}/messages`,
            params: { afterId, cursor, limit: PAGE_SIZE },
          });

          if (error) {
            return { error };
          }

          const page = data as Page<Message>;
          messages = mergeMessages(messages, page.items);
          cursor = page.nextCursor;
        } while (afterId && cursor);

        return { data: messages };
      },
      merge: mergeMessages,
      providesTags: (_messages, _error, threadId) => [
        { type: 'Messages', id: threadId },
      ],
    }),
  }),
});

export const { useMessageHistoryQuery } = historyApi;

/** Takes messages that overlap or adjoin the history. */
export function addToHistory(threadId: string, messages: Message[]): AppThunk {
  return dispatch => {
    dispatch(
      historyApi.util.updateQueryData('messageHistory', threadId, history =>
        mergeMessages(history, messages),
      ),
    );
  };
}

/** Appends the history's next message. Any other means a gap, which a refetch closes. */
export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const history = selectHistory(getState(), message.threadId);

    if (history && message.previousId === (history.at(-1)?.id ?? null)) {
      dispatch(addToHistory(message.threadId, [message]));
    } else {
      dispatch(
        api.util.invalidateTags([{ type: 'Messages', id: message.threadId }]),
      );
    }
  };
}

export function replaceMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    if (
      selectHistory(getState(), message.threadId)?.some(
        ({ id }) => id === message.id,
      )
    ) {
      dispatch(addToHistory(message.threadId, [message]));
    }
  };
}
