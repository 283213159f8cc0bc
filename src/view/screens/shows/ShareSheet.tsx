import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { MenuSheet, type SheetState, showToast } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { LiveShow } from '../../../shared/api/generatedApi';

function showShareFailure(): void {
  showToast("That didn't open. You can copy the link instead.");
}

export function ShareSheet({
  show,
  ...sheet
}: SheetState & { show: LiveShow }): ReactElement {
  const { sharing, clipboard } = useServices();
  const link = {
    message: `Watch "${show.title}" with ${show.host.username} on Rehang`,
    url: show.shareUrl,
  };

  function copyLink(): void {
    clipboard.copyText(link.url);
    showToast('Link copied');
  }

  return (
    <MenuSheet
      {...sheet}
      title="Share this show"
      actions={[
        {
          title: 'Send in a message',
          icon: MessageCircle,
          onPress: () =>
            sharing.sendLinkByMessage(link).catch(showShareFailure),
        },
        {
          title: 'Share to another app',
          icon: Share,
          onPress: () => sharing.shareLink(link).catch(showShareFailure),
        },
        { title: 'Copy link', icon: Link, onPress: copyLink },
      ]}
    />
  );
}
