import { favouriteChanged } from '../redux/feedCacheSlice';
import type { AppThunk } from '../redux/store';
import { runInOrder } from '../utils/runInOrder';
import { api, type Item } from './generatedApi';

// Each thunk shows the change at once, and reverts it and rejects when the request
// fails. Requests for one subject go in order, so that the last tap wins.

export function setFavourite(
  item: Item,
  isFavourite: boolean,
): AppThunk<Promise<void>> {
  const { addFavourite, removeFavourite } = api.endpoints;
  const endpoint = isFavourite ? addFavourite : removeFavourite;

  return async dispatch => {
    dispatch(favouriteChanged({ item, isFavourite }));

    try {
      await runInOrder(`favourite:${item.id}`, () =>
        dispatch(endpoint.initiate({ id: item.id }, { track: false })).unwrap(),
      );
    } catch (error) {
      dispatch(favouriteChanged({ item, isFavourite: !isFavourite }));
      throw error;
    }
  };
}

function patchFollow(userId: string, isFollowing: boolean): AppThunk {
  return dispatch => {
    const { patches } = dispatch(
      api.util.updateQueryData('listFollowedIds', undefined, followed => {
        if (followed.ids.includes(userId) !== isFollowing) {
          followed.ids = isFollowing
            ? [...followed.ids, userId]
            : followed.ids.filter(id => id !== userId);
        }
      }),
    );

    if (patches.length > 0) {
      dispatch(
        api.util.updateQueryData('getUser', { id: userId }, user => {
          user.followerCount += isFollowing ? 1 : -1;
        }),
      );
    }
  };
}

export function setFollowing(
  userId: string,
  isFollowing: boolean,
): AppThunk<Promise<void>> {
  const { followUser, unfollowUser } = api.endpoints;
  const endpoint = isFollowing ? followUser : unfollowUser;

  return async dispatch => {
    dispatch(patchFollow(userId, isFollowing));

    try {
      await runInOrder(`follow:${userId}`, () =>
        dispatch(endpoint.initiate({ id: userId }, { track: false })).unwrap(),
      );
    } catch (error) {
      dispatch(patchFollow(userId, !isFollowing));
      throw error;
    }
  };
}
