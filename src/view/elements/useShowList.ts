import { api, type ShowPreview } from '../../shared/api/generatedApi';
import {
  SHOW_LIST_TAG,
  useShowListInfiniteQuery,
} from '../../shared/api/showsApi';
import { useFrame } from '../../shared/realtime/RealtimeProvider';
import { useAppDispatch } from '../../shared/redux/hooks';
import type { PagedQuery } from './PagedList';

/** The live and scheduled shows, kept current as they start and end. */
export function useShowList(): PagedQuery<ShowPreview> {
  const dispatch = useAppDispatch();

  function invalidateList(): void {
    dispatch(api.util.invalidateTags([SHOW_LIST_TAG]));
  }

  useFrame('ready', invalidateList);
  useFrame('show.started', invalidateList);
  useFrame('show.ended', invalidateList);

  return useShowListInfiniteQuery(undefined);
}
