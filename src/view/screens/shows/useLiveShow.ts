import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import {
  api,
  type LiveShow,
  useGetShowQuery,
} from '../../../shared/api/generatedApi';
import { useRealtime } from '../../../shared/realtime/RealtimeProvider';
import { useShowFrame } from '../../../shared/realtime/useShowFrame';
import { useAppDispatch } from '../../../shared/redux/hooks';

interface LiveShowQuery {
  currentData?: LiveShow;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stays joined while the screen is on top, and joins again on each new connection. */
function useShowSubscription(showId: string): void {
  const realtime = useRealtime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }

    function joinShow(): void {
      realtime.sendFrame('show.join', { showId });
    }

    joinShow();
    const unsubscribe = realtime.subscribe('ready', joinShow);

    return () => {
      unsubscribe();
      realtime.sendFrame('show.leave', { showId });
    };
  }, [realtime, isFocused, showId]);
}

/** Loads a show, and keeps its status, pins and viewer count current. */
export function useLiveShow(showId: string): LiveShowQuery {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const query = useGetShowQuery({ id: showId });

  // Unlike refetch, this also replaces the response of a request in flight.
  function invalidateShow(): void {
    dispatch(api.util.invalidateTags(['Shows']));
  }

  function updateShow(getChanges: (show: LiveShow) => Partial<LiveShow>): void {
    dispatch(
      api.util.updateQueryData('getShow', { id: showId }, show => {
        Object.assign(show, getChanges(show));
      }),
    );
  }

  useShowSubscription(showId);

  useShowFrame(showId, 'show.joined', invalidateShow);
  useShowFrame(showId, 'show.started', invalidateShow);
  useShowFrame(showId, 'show.ended', invalidateShow);
  useShowFrame(showId, 'show.viewers', ({ viewerCount }) =>
    updateShow(() => ({ viewerCount })),
  );

  useShowFrame(
    showId,
    'show.pinned',
    ({ pinnedItemIds, itemIds, changedItems }) => {
      updateShow(show => {
        const knownItems = [...changedItems, ...show.items];
        const items = itemIds.flatMap(
          itemId => knownItems.find(item => item.id === itemId) ?? [],
        );

        return { pinnedItemIds, items };
      });

      if (query.isFetching) {
        invalidateShow();
      }
    },
  );

  useShowFrame(showId, 'show.viewer_removed', ({ userId }) => {
    if (userId === account.id) {
      updateShow(() => ({ isViewerExcluded: true }));
    }
  });

  return query;
}
