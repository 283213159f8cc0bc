import {
  api,
  useListFavouriteIdsQuery,
  useListFollowedIdsQuery,
} from '../shared/api/generatedApi';
import { useFrame } from '../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../shared/redux/hooks';

/** Keeps the user's favourites, follows and saved-search counts current. */
export function useDiscoverySync(): void {
  const dispatch = useAppDispatch();

  useListFavouriteIdsQuery();
  useListFollowedIdsQuery();

  useFrame('notification.new', notification => {
    if (notification.type === 'saved_search_match') {
      dispatch(api.util.invalidateTags(['SavedSearches']));
    }
  });
}
