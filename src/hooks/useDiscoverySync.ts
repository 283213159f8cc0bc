import { SEARCH_RESULTS_TAG } from '../shared/api/discoveryApi';
import {
  api,
  useListFavouriteIdsQuery,
  useListFollowedIdsQuery,
} from '../shared/api/generatedApi';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';

/** Keeps the user's favourites, follows, saved-search counts and search results current. */
export function useDiscoverySync(): void {
  const dispatch = useAppDispatch();

  useListFavouriteIdsQuery();
  useListFollowedIdsQuery();

  useFrame('notification.new', notification => {
    if (notification.type === 'saved_search_match') {
      dispatch(api.util.invalidateTags(['SavedSearches', SEARCH_RESULTS_TAG]));
    }
  });
}
