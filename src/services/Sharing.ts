export interface SharedLink {
  message: string;
  url: string;
}

export interface RemoteFile {
  /** A public or signed URL: the download sends no session token. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Each method resolves when the user dismisses the system UI without sharing. */
export interface Sharing {
  shareLink(link: SharedLink): Promise<void>;
  /** Opens the phone's messaging app with the link in a new message. */
  sendLinkByMessage(link: SharedLink): Promise<void>;
  shareFile(file: RemoteFile): Promise<void>;
  printFile(file: RemoteFile): Promise<void>;
}
