import type { Services } from '../Services';
import { Broadcaster } from './Broadcaster';
import { clipboard } from './clipboard';
import { createPushService } from './createPushService';
import { createSocket } from './createSocket';
import { hostedPages } from './hostedPages';
import { Pager } from './Pager';
import { PdfViewer } from './PdfViewer';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';

export const nativeServices: Services = {
  tokenStorage,
  photoPicker,
  photoStorage,
  permissions,
  sharing,
  clipboard,
  hostedPages,
  createSocket,
  push: createPushService(),
  Pager,
  PdfViewer,
  VideoPlayer,
  Broadcaster,
};
