import type { ReactElement } from 'react';
import type { SheetState } from '../../../design-system';
import type { LiveShow } from '../../../shared/api/generatedApi';
import { ShareSheet } from '../../elements/ShareSheet';

export function ShowShareSheet({
  show,
  ...sheet
}: SheetState & { show: LiveShow }): ReactElement {
  const message = `Watch "${show.title}" with ${show.host.username} on Rehang`;

  return (
    <ShareSheet
      {...sheet}
      title="Share this show"
      link={{ message, url: show.shareUrl }}
    />
  );
}
