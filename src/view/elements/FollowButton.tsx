import type { ReactElement } from 'react';
import { Button, type ButtonProps, showToast } from '../../design-system';
import { useAccount } from '../../hooks/useAccount';
import { toApiError } from '../../shared/api/apiError';
import {
  useListFollowedIdsQuery,
  type User,
} from '../../shared/api/generatedApi';
import { setFollowing } from '../../shared/api/optimisticUpdates';
import { useAppDispatch } from '../../shared/redux/hooks';

const VARIANTS = {
  canvas: { follow: 'primary', following: 'secondary' },
  media: { follow: 'accent', following: 'hero' },
} as const;

interface FollowButtonProps extends Pick<ButtonProps, 'size'> {
  user: Pick<User, 'id' | 'username'>;
  /** The background behind the button. */
  surface?: keyof typeof VARIANTS;
}

/** Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  size,
  surface = 'canvas',
}: FollowButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const { data } = useListFollowedIdsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const isFollowing = data?.ids.includes(user.id) ?? false;
  const label = isFollowing ? 'Following' : 'Follow';

  function toggleFollow(): void {
    dispatch(setFollowing(user.id, !isFollowing)).catch((error: unknown) =>
      showToast(toApiError(error).message),
    );
  }

  if (user.id === account.id) {
    return null;
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${user.username}`}
      variant={VARIANTS[surface][isFollowing ? 'following' : 'follow']}
      size={size}
      isDisabled={!data}
      onPress={toggleFollow}
    />
  );
}
