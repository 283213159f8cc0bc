import { showToast } from '../design-system';
import { toApiError } from '../shared/api/apiError';
import {
  useGetInventorySummaryQuery,
  useSetListingsPausedMutation,
} from '../shared/api/generatedApi';

interface ListingPause {
  isPaused: boolean;
  isSaving: boolean;
  /** Rejects on a failure, for a confirmation sheet to show. */
  pauseListings(): Promise<unknown>;
  /** Reports the outcome in a toast. */
  resumeListings(): Promise<void>;
}

/** The signed-in seller's holiday mode. */
export function useListingPause(): ListingPause {
  const { data: summary } = useGetInventorySummaryQuery();
  const [setListingsPaused, request] = useSetListingsPausedMutation();

  return {
    isPaused: summary?.listingsPaused ?? false,
    isSaving: request.isLoading,
    pauseListings: () =>
      setListingsPaused({ body: { listingsPaused: true } }).unwrap(),

    async resumeListings() {
      const { error } = await setListingsPaused({
        body: { listingsPaused: false },
      });
      showToast(
        error ? toApiError(error).message : 'Your items are back on sale',
      );
    },
  };
}
