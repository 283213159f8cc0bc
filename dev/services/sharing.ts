import type {
  RemoteFile,
  SharedLink,
  Sharing,
} from '../../src/services/Sharing';
import { createParagraph, showSheet } from './showSheet';

function showLinkSheet(title: string, link: SharedLink): Promise<void> {
  return showSheet({
    title,
    content: [createParagraph(link.message), createParagraph(link.url)],
  });
}

async function showFileSheet(title: string, file: RemoteFile): Promise<void> {
  // Browsers ignore the download attribute on a cross-origin URL.
  const response = await fetch(file.url);
  if (!response.ok) {
    throw new Error(`${file.fileName}: download returned ${response.status}`);
  }

  const downloadLink = document.createElement('a');
  downloadLink.textContent = `Download ${file.fileName}`;
  downloadLink.download = file.fileName;
  downloadLink.href = URL.createObjectURL(await response.blob());

  await showSheet({ title, content: [downloadLink] });
  URL.revokeObjectURL(downloadLink.href);
}

export const sharing: Sharing = {
  shareLink: link => showLinkSheet('Share', link),
  sendLinkByMessage: link => showLinkSheet('New message', link),
  shareFile: file => showFileSheet('Share', file),
  printFile: file => showFileSheet('Print', file),
};
