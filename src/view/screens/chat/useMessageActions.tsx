import Copy from 'lucide-react-native/icons/copy';
import Expand from 'lucide-react-native/icons/expand';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import {
  type MenuAction,
  MenuSheet,
  showToast,
  useSheet,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../services/ServicesContext';
import type { Message } from '../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { PhotoGallery } from '../../elements/PhotoGallery';
import { useFreshPhoto } from './useFreshPhoto';

interface MessageActions {
  openMenu(message: Message): void;
  openPhoto(message: Message): void;
  /** The menu and the full-screen photo. Render them once. */
  overlays: ReactElement;
}

function MessagePhotoViewer({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactElement {
  const { photo } = useFreshPhoto(message);

  return (
    <PhotoGallery
      photos={photo ? [photo] : []}
      openIndex={0}
      onClose={onClose}
    />
  );
}

export function useMessageActions(
  onReport: (message: Message) => void,
): MessageActions {
  const account = useAccount();
  const { clipboard } = useServices();
  const menuSheet = useSheet();
  const [menuMessage, setMenuMessage] = useState<Message>();
  const [photoMessage, setPhotoMessage] = useState<Message>();

  function getActions(message: Message): MenuAction[] {
    const { text, senderId } = message;
    const actions: MenuAction[] = [];

    if (text !== null) {
      actions.push({
        title: 'Copy text',
        icon: Copy,
        onPress() {
          clipboard.copyText(text);
          showToast('Copied');
        },
      });
    }

    if (message.photo) {
      actions.push({
        title: 'View photo',
        icon: Expand,
        onPress: () => setPhotoMessage(message),
      });
    }

    if (senderId !== account.id) {
      actions.push({
        title: 'Report message',
        icon: Flag,
        isDestructive: true,
        onPress: () => onReport(message),
      });
    }

    return actions;
  }

  return {
    openPhoto: setPhotoMessage,
    openMenu(message) {
      setMenuMessage(message);
      menuSheet.open();
    },
    overlays: (
      <>
        {menuMessage && (
          <MenuSheet
            {...menuSheet}
            title={formatDayAndTime(menuMessage.createdAt)}
            actions={getActions(menuMessage)}
          />
        )}
        {photoMessage && (
          <MessagePhotoViewer
            message={photoMessage}
            onClose={() => setPhotoMessage(undefined)}
          />
        )}
      </>
    ),
  };
}
