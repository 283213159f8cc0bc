import { favouriteChanged } from '../redux/feedCacheSlice';
import type { AppThunk } from '../redux/store';
import { api, type Item } from './generatedApi';
import { sendToggle } from './sendToggle';

export function setFavourite(
  item: Item,
  isFavourite: boolean,
): AppThunk<Promise<void>> {
  const { addFavourite, removeFavourite } = api.endpoints;
  const endpoint = isFavourite ? addFavourite : removeFavourite;

  return dispatch =>
    sendToggle({
      key: `favourite:${item.id}`,
      isOn: isFavourite,
      showState: isOn =>
        dispatch(favouriteChanged({ item, isFavourite: isOn })),
      sendRequest: () =>
        dispatch(endpoint.initiate({ id: item.id }, { track: false })).unwrap(),
    });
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

  return dispatch =>
    sendToggle({
      key: `follow:${userId}`,
      isOn: isFollowing,
      showState: isOn => dispatch(patchFollow(userId, isOn)),
      sendRequest: () =>
        dispatch(endpoint.initiate({ id: userId }, { track: false })).unwrap(),
    });
}
