import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  clientMessageId: string;
  threadId: string;
  createdAt: string;
  text?: string;
  /** A file in `PhotoStorage`. */
  photoFileName?: string;
  /** Set once the photo is uploaded. */
  photoUrl?: string;
  /** Set by a refusal. The entry then waits for the user to retry or delete it. */
  errorMessage?: string;
}

interface OutboxState {
  /** In the order of sending. */
  entries: OutboxEntry[];
  /** The composer's text, by thread id. */
  drafts: Record<string, string | undefined>;
}

type EntryAction<Key extends keyof OutboxEntry = never> = PayloadAction<
  Pick<OutboxEntry, 'clientMessageId' | Key>
>;

const initialState: OutboxState = { entries: [], drafts: {} };

function updateEntry(state: OutboxState, changes: Partial<OutboxEntry>): void {
  state.entries = state.entries.map(entry =>
    entry.clientMessageId === changes.clientMessageId
      ? { ...entry, ...changes }
      : entry,
  );
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageDraftChanged(
      state,
      { payload }: PayloadAction<{ threadId: string; text: string }>,
    ) {
      // An undefined value is left out of the persisted JSON.
      state.drafts[payload.threadId] = payload.text || undefined;
    },
    messageQueued: {
      prepare: (
        content: Pick<OutboxEntry, 'threadId' | 'text' | 'photoFileName'>,
      ) => ({
        payload: {
          ...content,
          clientMessageId: nanoid(),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload }: PayloadAction<OutboxEntry>) {
        state.entries.push(payload);
      },
    },
    messagePhotoUploaded(state, { payload }: EntryAction<'photoUrl'>) {
      updateEntry(state, payload);
    },
    messageRefused(state, { payload }: EntryAction<'errorMessage'>) {
      updateEntry(state, payload);
    },
    messageRetried(state, { payload }: EntryAction) {
      // The upload may have expired, so the photo is uploaded again.
      updateEntry(state, {
        ...payload,
        errorMessage: undefined,
        photoUrl: undefined,
      });
    },
    messageDequeued(state, { payload }: EntryAction) {
      const index = state.entries.findIndex(
        entry => entry.clientMessageId === payload.clientMessageId,
      );

      if (index !== -1) {
        state.entries.splice(index, 1);
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectNextEntry: state => state.entries.find(entry => !entry.errorMessage),
  },
});

export const {
  messageDraftChanged,
  messageQueued,
  messagePhotoUploaded,
  messageRefused,
  messageRetried,
  messageDequeued,
} = outboxSlice.actions;

export const { selectNextEntry } = outboxSlice.selectors;
