import { nanoid } from '@reduxjs/toolkit';
import type { PickedPhoto } from '../../src/services/PhotoPicker';
import type { PhotoStorage } from '../../src/services/PhotoStorage';

const CACHE_NAME = 'rehang.preview.photos';

export async function createPhotoStorage(): Promise<PhotoStorage> {
  const cache = await caches.open(CACHE_NAME);
  // getPhotoUri is synchronous, so every stored photo gets its URL up front.
  const objectUrls = new Map<string, string>();

  async function readPhoto(fileName: string): Promise<Blob> {
    const response = await cache.match(`/${fileName}`);
    if (!response) {
      throw new Error(`photo ${fileName} is not in cache ${CACHE_NAME}`);
    }
    return response.blob();
  }

  async function loadPhoto(fileName: string): Promise<void> {
    objectUrls.set(fileName, URL.createObjectURL(await readPhoto(fileName)));
  }

  for (const request of await cache.keys()) {
    await loadPhoto(new URL(request.url).pathname.slice(1));
  }

  return {
    async savePhoto(photo: PickedPhoto): Promise<string> {
      const fileName = nanoid();
      const response = await fetch(photo.uri);

      await cache.put(`/${fileName}`, new Response(await response.blob()));
      await loadPhoto(fileName);
      return fileName;
    },

    getPhotoUri(fileName: string): string {
      // As on a phone, the URI of a deleted photo fails when it is loaded.
      return objectUrls.get(fileName) ?? 'data:,';
    },

    async createUploadBody(fileName: string): Promise<FormData> {
      const body = new FormData();
      body.append('file', await readPhoto(fileName), fileName);
      return body;
    },

    async deletePhoto(fileName: string): Promise<void> {
      await cache.delete(`/${fileName}`);
      objectUrls.delete(fileName);
    },
  };
}
