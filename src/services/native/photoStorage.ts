import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import type { PickedPhoto } from '../PhotoPicker';
import type { PhotoStorage } from '../PhotoStorage';

const photoDirectory = new Directory(Paths.document, 'photos');

export const photoStorage: PhotoStorage = {
  async savePhoto(photo: PickedPhoto): Promise<string> {
    // The picker's extension is unreliable: Android keeps `.heic` after
    // converting. Image decoders and the server detect the format by content.
    const fileName = `${nanoid()}.jpg`;

    photoDirectory.create({ idempotent: true });
    await new File(photo.uri).copy(new File(photoDirectory, fileName));
    return fileName;
  },

  getPhotoUri(fileName: string): string {
    return new File(photoDirectory, fileName).uri;
  },

  async createUploadBody(fileName: string): Promise<FormData> {
    const file = new File(photoDirectory, fileName);
    // XMLHttpRequest would report a missing file as a network error.
    if (!file.exists) {
      throw new Error(`photo ${fileName} does not exist`);
    }

    // React Native streams the part from `uri`. Android requires `type`.
    const body = new FormData();
    body.append('file', { uri: file.uri, name: fileName, type: 'image/jpeg' });
    return body;
  },

  async deletePhoto(fileName: string): Promise<void> {
    const file = new File(photoDirectory, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
