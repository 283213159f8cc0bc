import type { Broadcaster } from './Broadcaster';
import type { Clipboard } from './Clipboard';
import type { HostedPages } from './HostedPages';
import type { Pager } from './Pager';
import type { PdfViewer } from './PdfViewer';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStorage } from './PhotoStorage';
import type { PushService } from './PushService';
import type { Sharing } from './Sharing';
import type { SocketFactory } from './SocketFactory';
import type { TokenStorage } from './TokenStorage';
import type { VideoPlayer } from './VideoPlayer';

/** The device capabilities that an entry point injects into `<App>`. */
export interface Services {
  tokenStorage: TokenStorage;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  permissions: Permissions;
  sharing: Sharing;
  clipboard: Clipboard;
  hostedPages: HostedPages;
  createSocket: SocketFactory;
  push: PushService;
  Pager: Pager;
  PdfViewer: PdfViewer;
  VideoPlayer: VideoPlayer;
  Broadcaster: Broadcaster;
}
