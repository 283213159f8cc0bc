import {
  type ListingOptions,
  useGetListingOptionsQuery,
} from '../shared/api/generatedApi';
import { useAppSelector } from '../shared/redux/hooks';

const MAX_AGE_SECONDS = 60 * 60;

interface ListingOptionsQuery {
  currentData: ListingOptions | undefined;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Answers from the persisted copy at once, and refreshes it in the background. */
export function useListingOptions(): ListingOptionsQuery {
  const options = useAppSelector(state => state.listingOptions);
  const { error, isFetching, refetch } = useGetListingOptionsQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    refetchOnFocus: false,
  });

  return { currentData: options ?? undefined, error, isFetching, refetch };
}
