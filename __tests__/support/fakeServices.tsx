import { jest } from '@jest/globals';
import { View } from 'react-native';
import { FakePushService } from '../../dev/services/FakePushService';
import { FakeSocket } from './FakeSocket';

export function createFakeServices(token: string | null) {
  let photoCount = 0;

  return {
    tokenStorage: {
      getToken: jest.fn(async () => token),
      setToken: jest.fn(async () => {}),
      clearToken: jest.fn(async () => {}),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => ({
        status: 'picked',
        photos: [{ uri: 'file:///camera.jpg' }],
      })),
      pickPhotos: jest.fn(async () => ({
        status: 'picked',
        photos: [{ uri: 'file:///gallery.jpg' }],
      })),
    },
    photoStorage: {
      savePhoto: jest.fn(async () => `photo-${++photoCount}.jpg`),
      getPhotoUri: fileName => `file:///documents/${fileName}`,
      createUploadBody: jest.fn(async () => new FormData()),
      deletePhoto: jest.fn(async () => {}),
    },
    permissions: {
      getStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    sharing: {
      shareLink: jest.fn(async () => {}),
      sendLinkByMessage: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      printFile: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn() },
    hostedPages: { openPage: jest.fn(async () => {}) },
    createSocket: jest.fn(() => new FakeSocket()),
    push: new FakePushService(),
    Pager: ({ children }) => <View>{children}</View>,
    PdfViewer: props => <View accessible {...props} />,
    VideoPlayer: jest.fn(() => null),
    Broadcaster: jest.fn(() => null),
  };
}
