import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../hooks/useAccount';
import {
  deleteDraft,
  draftSaved,
  selectDrafts,
} from '../../../shared/redux/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  EMPTY_LISTING_VALUES,
  hasListingContent,
  type ListingValues,
} from '../../../shared/utils/listingValues';
import type { ListingForm } from './listingForm';

/** Opens the draft `requestedId`, or else the latest one, and saves every change. */
export function useDraftForm(requestedId: string | undefined): {
  form: ListingForm;
  draftId: string;
  isSaved: boolean;
  /** Deletes the draft and stops saving, so that a later upload cannot restore it. */
  closeDraft(): void;
} {
  const dispatch = useAppDispatch();
  const userId = useAccount().id;
  const latestId = useAppSelector(state => selectDrafts(state)[0]?.id);
  const [draftId] = useState(() => requestedId ?? latestId ?? nanoid());
  const savedValues = useAppSelector(
    state => selectDrafts(state).find(({ id }) => id === draftId)?.values,
  );
  // The defaults supply the fields that a draft of an earlier release lacks.
  const form = useForm<ListingValues>({
    defaultValues: { ...EMPTY_LISTING_VALUES, ...savedValues },
  });
  const isClosedRef = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (hasListingContent(values) && !isClosedRef.current) {
            // The store freezes what it holds, and the form mutates its values.
            dispatch(
              draftSaved({
                id: draftId,
                userId,
                values: JSON.parse(JSON.stringify(values)),
              }),
            );
          } else {
            void dispatch(deleteDraft(draftId));
          }
        },
      }),
    [dispatch, draftId, form, userId],
  );

  return {
    form,
    draftId,
    isSaved: savedValues !== undefined,
    closeDraft() {
      isClosedRef.current = true;
      void dispatch(deleteDraft(draftId));
    },
  };
}
