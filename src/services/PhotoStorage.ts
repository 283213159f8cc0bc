import type { PickedPhoto } from './PhotoPicker';

/**
 * Keeps picked photos across restarts until they are uploaded. Callers persist
 * the file name, because the app's directory moves when iOS updates the app.
 */
export interface PhotoStorage {
  /** Copies `photo` out of the picker's cache and returns its file name. */
  savePhoto(photo: PickedPhoto): Promise<string>;
  /** Returns a URI that an image component can display. */
  getPhotoUri(fileName: string): string;
  /** Returns a multipart body with the photo in the `file` field. */
  createUploadBody(fileName: string): Promise<FormData>;
  /** Does nothing when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
}
