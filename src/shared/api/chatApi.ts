import type { ReadReceipt } from '../realtime/chatFrames';
import type { AppThunk } from '../redux/store';
import { api, type ChatThread, type User } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

/** What every message changes, without the details of an open thread. */
export const INBOX_TAG = { type: 'Threads', id: 'inbox' } as const;

export const chatApi = api
  .enhanceEndpoints({
    endpoints: {
      getUnreadMessageCount: { providesTags: [INBOX_TAG] },
      // A thread's actions and offers depend on the state of its item.
      getThread: { providesTags: ['Threads', 'Items'] },
      listThreadOffers: { providesTags: ['Offers', 'Items'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      threads: build.infiniteQuery<
        Page<ChatThread>,
        { itemId?: string },
        Cursor
      >({
        ...definePagedQuery((params: { itemId?: string }) => ({
          url: '/threads',
          params,
        })),
        providesTags: [INBOX_TAG],
      }),
      blockedUsers: build.infiniteQuery<Page<User>, undefined, Cursor>({
        ...definePagedQuery(() => ({ url: '/blocks' })),
        providesTags: ['Blocks'],
      }),
    }),
  });

export const { useThreadsInfiniteQuery, useBlockedUsersInfiniteQuery } =
  chatApi;

/** Takes a receipt of the thread's other user. */
export function applyReadReceipt({
  threadId,
  lastReadId,
  readAt,
}: ReadReceipt): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getThread', { id: threadId }, thread => {
        thread.otherUserLastReadId = lastReadId;
        thread.otherUserReadAt = readAt;
      }),
    );
  };
}
