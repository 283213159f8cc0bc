import { useIsNarrowScreen } from '../../../design-system';

/** Smaller on a narrow screen, where a date with a year would truncate the username. */
export function useThreadImageSizes(): {
  avatarSize: number;
  thumbnailSize: number;
} {
  return useIsNarrowScreen()
    ? { avatarSize: 36, thumbnailSize: 44 }
    : { avatarSize: 48, thumbnailSize: 56 };
}
