import type { Services } from '../../src/services/Services';
import { Broadcaster } from './Broadcaster';
import { clipboard } from './clipboard';
import { createPhotoStorage } from './createPhotoStorage';
import { createSocket } from './createSocket';
import { fakePushService } from './FakePushService';
import { hostedPages } from './hostedPages';
import { Pager } from './Pager';
import { PdfViewer } from './PdfViewer';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { VideoPlayer } from './VideoPlayer';

export async function createPreviewServices(): Promise<Services> {
  return {
    tokenStorage,
    photoPicker,
    photoStorage: await createPhotoStorage(),
    permissions,
    sharing,
    clipboard,
    hostedPages,
    createSocket,
    push: fakePushService,
    Pager,
    PdfViewer,
    VideoPlayer,
    Broadcaster,
  };
}
