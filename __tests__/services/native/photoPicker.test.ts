import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
} from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from '../../../src/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const firstPhoto = { uri: 'file:///cache/1.jpg' };
const secondPhoto = { uri: 'file:///cache/2.jpg' };

beforeEach(() => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [firstPhoto] });
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [firstPhoto, secondPhoto] });
});

test('takePhoto returns the captured photo', async () => {
  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    photos: [firstPhoto],
  });
});

test.each(['denied', 'blocked'] as const)(
  'takePhoto returns denied when the permission request ends as %s',
  async systemStatus => {
    jest.mocked(request).mockResolvedValue(systemStatus);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test.each<[ErrorCode, string]>([
  ['camera_unavailable', 'unavailable'],
  ['permission', 'denied'],
])('the error code %s maps to %s', async (errorCode, status) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  expect(await photoPicker.takePhoto()).toEqual({ status });
});

test('pickPhotos requests downsized, re-encoded photos', async () => {
  await photoPicker.pickPhotos(4);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 4,
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
    }),
  );
});

test('pickPhotos requests no permission', async () => {
  await photoPicker.pickPhotos(4);

  expect(request).not.toHaveBeenCalled();
});

test('pickPhotos drops photos beyond maxCount', async () => {
  expect(await photoPicker.pickPhotos(1)).toEqual({
    status: 'picked',
    photos: [firstPhoto],
  });
});

test('closing the gallery returns cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhotos(4)).toEqual({ status: 'cancelled' });
});

test("any other failure rejects with the library's message", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhotos(4)).rejects.toThrow(
    'Unsupported file type',
  );
});
