import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import {
  ConfirmSheet,
  type MenuAction,
  MenuSheet,
  showToast,
  useSheet,
} from '../../../../design-system';
import { getErrorMessage, toApiError } from '../../../../shared/api/apiError';
import {
  type LiveShow,
  type ShowMessage,
  useDeleteShowMessageMutation,
  useRemoveShowViewerMutation,
} from '../../../../shared/api/generatedApi';
import { ChatList } from '../stage/ChatList';

/** The host's chat: pressing a message offers to delete it or to remove its sender. */
export function ModeratedChat({ show }: { show: LiveShow }): ReactElement {
  const menuSheet = useSheet();
  const removalSheet = useSheet();
  const [message, setMessage] = useState<ShowMessage>();
  const [deleteMessage] = useDeleteShowMessageMutation();
  const [removeViewer, removal] = useRemoveShowViewerMutation();

  function openMenu(pressedMessage: ShowMessage): void {
    setMessage(pressedMessage);
    removal.reset();
    menuSheet.open();
  }

  async function confirmRemoval(userId: string): Promise<void> {
    const { error } = await removeViewer({ id: show.id, userId });

    if (!error) {
      removalSheet.onClose();
    }
  }

  function getActions({
    id: messageId,
    sender,
    text,
  }: ShowMessage): MenuAction[] {
    const deleteAction = {
      title: 'Delete message',
      subtitle: text,
      icon: Trash2,
      onPress: () =>
        deleteMessage({ id: show.id, messageId })
          .unwrap()
          .catch((error: unknown) => showToast(toApiError(error).message)),
    };
    const removeAction = {
      title: 'Remove from show',
      icon: UserX,
      isDestructive: true,
      onPress: removalSheet.open,
    };

    return sender.id === show.hostId
      ? [deleteAction]
      : [deleteAction, removeAction];
  }

  return (
    <>
      <ChatList show={show} onPressMessage={openMenu} />
      {message && (
        <>
          <MenuSheet
            {...menuSheet}
            title={message.sender.username}
            actions={getActions(message)}
          />
          <ConfirmSheet
            {...removalSheet}
            title={`Remove ${message.sender.username}?`}
            message="Their messages disappear, and they can't rejoin this show."
            confirmLabel="Remove"
            isDestructive
            isLoading={removal.isLoading}
            error={getErrorMessage(removal.error)}
            onConfirm={() => confirmRemoval(message.sender.id)}
          />
        </>
      )}
    </>
  );
}
