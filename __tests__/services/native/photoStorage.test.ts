import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { photoStorage } from '../../../src/services/native/photoStorage';

// Jest's global FormData is Node's, which cannot hold a part with a file URI.
Object.assign(globalThis, {
  FormData: jest.requireActual<{ default: unknown }>(
    'react-native/Libraries/Network/FormData',
  ).default,
});

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.heic');
  file.create({ overwrite: true });
  file.write('photo bytes');
  return file;
}

test("a saved photo outlives the picker's cache", async () => {
  const pickedFile = createPickedFile();

  const fileName = await photoStorage.savePhoto(pickedFile);
  pickedFile.delete();

  expect(await new File(photoStorage.getPhotoUri(fileName)).text()).toBe(
    'photo bytes',
  );
});

test('photos are stored in the document directory', () => {
  expect(photoStorage.getPhotoUri('a.jpg')).toBe(
    `${Paths.document.uri}photos/a.jpg`,
  );
});

test('saving one photo twice returns two file names', async () => {
  const pickedFile = createPickedFile();

  expect(await photoStorage.savePhoto(pickedFile)).not.toBe(
    await photoStorage.savePhoto(pickedFile),
  );
});

test('savePhoto rejects when the picked file was purged', async () => {
  await expect(
    photoStorage.savePhoto(new File(Paths.cache, 'purged.jpg')),
  ).rejects.toThrow();
});

test('the upload body is one file part with a URI and a content type', async () => {
  const fileName = await photoStorage.savePhoto(createPickedFile());

  const body = await photoStorage.createUploadBody(fileName);

  expect(body.getParts()).toMatchObject([
    {
      uri: photoStorage.getPhotoUri(fileName),
      headers: {
        'content-disposition': `form-data; name="file"; filename="${fileName}"`,
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('createUploadBody rejects a missing photo', async () => {
  await expect(photoStorage.createUploadBody('missing.jpg')).rejects.toThrow(
    'missing.jpg does not exist',
  );
});

test('deletePhoto removes the file', async () => {
  const fileName = await photoStorage.savePhoto(createPickedFile());

  await photoStorage.deletePhoto(fileName);

  expect(new File(photoStorage.getPhotoUri(fileName)).exists).toBe(false);
});

test('deletePhoto accepts a missing photo', async () => {
  await expect(
    photoStorage.deletePhoto('missing.jpg'),
  ).resolves.toBeUndefined();
});
