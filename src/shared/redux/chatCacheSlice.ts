import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chatApi } from '../api/chatApi';
import type { ChatThread, Message, ThreadDetail } from '../api/generatedApi';
import { signedOut } from './sessionSlice';

const MAX_CONVERSATION_COUNT = 10;
const MAX_MESSAGE_COUNT = 50;

export interface ConversationData {
  thread: ThreadDetail;
  /** Oldest first. */
  messages: Message[];
}

/** What the inbox and the chats show while the server is unreachable. */
interface ChatCacheState {
  /** The inbox's first page. */
  threads: ChatThread[];
  /** Most recently viewed first. */
  conversations: ConversationData[];
}

const initialState: ChatCacheState = { threads: [], conversations: [] };

export const chatCacheSlice = createSlice({
  name: 'chatCache',
  initialState,
  reducers: {
    conversationViewed(
      state,
      { payload: { thread, messages } }: PayloadAction<ConversationData>,
    ) {
      state.conversations = [
        { thread, messages: messages.slice(-MAX_MESSAGE_COUNT) },
        ...state.conversations.filter(other => other.thread.id !== thread.id),
      ].slice(0, MAX_CONVERSATION_COUNT);
    },
  },
  selectors: {
    selectCachedConversation: (state, threadId: string) =>
      state.conversations.find(({ thread }) => thread.id === threadId),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        chatApi.endpoints.threads.matchFulfilled,
        (state, { payload, meta }) => {
          if (!meta.arg.originalArgs.itemId) {
            state.threads = payload.pages[0]?.items ?? [];
          }
        },
      ),
});

export const { conversationViewed } = chatCacheSlice.actions;
export const { selectCachedConversation } = chatCacheSlice.selectors;
