import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import {
  type MenuAction,
  MenuSheet,
  showToast,
  useSheet,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { Message } from '../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../shared/utils/dates';

interface MessageActions {
  openMenu(message: Message): void;
  openPhoto(message: Message): void;
  overlays: ReactElement;
}

export function useMessageActions(): MessageActions {
  const { clipboard } = useServices();
  const menuSheet = useSheet();
  const [message, setMessage] = useState<Message>();
  const text = message?.text;
  const actions: MenuAction[] = [];

  if (text) {
    actions.push({
      title: 'Copy text',
      icon: Copy,
      onPress() {
        clipboard.copyText(text);
        showToast('Copied');
      },
    });
  }

  function openMenu(selectedMessage: Message): void {
    setMessage(selectedMessage);
    menuSheet.open();
  }

  return {
    openMenu,
    openPhoto: openMenu,
    overlays: (
      <MenuSheet
        {...menuSheet}
        title={message ? formatDayAndTime(message.createdAt) : ''}
        actions={actions}
      />
    ),
  };
}
