/** A downsized JPEG, PNG or WebP file in a cache that the system may purge. */
export interface PickedPhoto {
  uri: string;
}

export type PhotoPickerResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickerResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickerResult>;
}
