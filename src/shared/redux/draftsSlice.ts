import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListingValues } from '../utils/listingValues';
import type { AppThunk, RootState } from './store';

export interface Draft {
  /** Also the idempotency key with which the draft is published. */
  id: string;
  userId: string;
  values: ListingValues;
}

/** Most recently changed first. Drafts outlast a sign-out, and show only to their author. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as Draft[],
  reducers: {
    draftSaved: (drafts, { payload }: PayloadAction<Draft>) => [
      payload,
      ...drafts.filter(draft => draft.id !== payload.id),
    ],
    draftRemoved: (drafts, { payload }: PayloadAction<string>) =>
      drafts.filter(draft => draft.id !== payload),
  },
});

export const { draftSaved } = draftsSlice.actions;

export function selectDrafts(state: RootState): Draft[] {
  return state.drafts.filter(draft => draft.userId === state.account?.id);
}

/** Removes the draft and its stored photos. */
export function deleteDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const photos =
      getState().drafts.find(draft => draft.id === draftId)?.values.photos ??
      [];
    dispatch(draftsSlice.actions.draftRemoved(draftId));

    await Promise.all(
      photos.map(
        ({ fileName }) =>
          fileName && services.photoStorage.deletePhoto(fileName),
      ),
    );
  };
}

export function deleteUserDrafts(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const drafts = getState().drafts.filter(draft => draft.userId === userId);
    await Promise.all(drafts.map(draft => dispatch(deleteDraft(draft.id))));
  };
}
