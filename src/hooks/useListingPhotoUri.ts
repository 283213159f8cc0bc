import { useServices } from '../services/ServicesContext';
import type { ListingPhoto } from '../shared/utils/listingValues';

/** Prefers the copy on the phone, which needs no network. */
export function useListingPhotoUri(
  photo: ListingPhoto | undefined,
): string | undefined {
  const { photoStorage } = useServices();
  return photo?.fileName
    ? photoStorage.getPhotoUri(photo.fileName)
    : photo?.url;
}
