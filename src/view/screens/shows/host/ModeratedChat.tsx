import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import {
  type MenuAction,
  MenuSheet,
  showToast,
  useSheet,
} from '../../../../design-system';
import { toApiError } from '../../../../shared/api/apiError';
import {
  type LiveShow,
  type ShowMessage,
  useDeleteShowMessageMutation,
  useRemoveShowViewerMutation,
} from '../../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../../elements/ConfirmRequestSheet';
import { ChatList } from '../stage/ChatList';

/** The host's chat: pressing a message offers to delete it or to remove its sender. */
export function ModeratedChat({ show }: { show: LiveShow }): ReactElement {
  const menuSheet = useSheet();
  const removalSheet = useSheet();
  const [message, setMessage] = useState<ShowMessage>();
  const [deleteMessage] = useDeleteShowMessageMutation();
  const [removeViewer] = useRemoveShowViewerMutation();

  function openMenu(pressedMessage: ShowMessage): void {
    setMessage(pressedMessage);
    menuSheet.open();
  }

  function getActions({
    id: messageId,
    sender,
    text,
  }: ShowMessage): MenuAction[] {
    const deleteAction = {
      title: 'Delete message',
      subtitle: text,
      icon: Trash,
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
          <ConfirmRequestSheet
            {...removalSheet}
            title={`Remove ${message.sender.username}?`}
            message="Their messages disappear, and they can't rejoin this show."
            confirmLabel="Remove"
            isDestructive
            sendRequest={() =>
              removeViewer({ id: show.id, userId: message.sender.id }).unwrap()
            }
          />
        </>
      )}
    </>
  );
}
