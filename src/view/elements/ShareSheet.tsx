import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { MenuSheet, type SheetState, showToast } from '../../design-system';
import { useServices } from '../../services/ServicesContext';
import type { SharedLink } from '../../services/Sharing';

function showShareFailure(): void {
  showToast("That didn't open. You can copy the link instead.");
}

interface ShareSheetProps extends SheetState {
  title: string;
  link: SharedLink;
}

export function ShareSheet({ link, ...sheet }: ShareSheetProps): ReactElement {
  const { sharing, clipboard } = useServices();

  function copyLink(): void {
    clipboard.copyText(link.url);
    showToast('Link copied');
  }

  return (
    <MenuSheet
      {...sheet}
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
