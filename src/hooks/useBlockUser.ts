import { skipToken } from '@reduxjs/toolkit/query';
import Ban from 'lucide-react-native/icons/ban';
import type { ComponentProps } from 'react';
import {
  type ConfirmSheet,
  type MenuAction,
  showToast,
  useSheet,
} from '../design-system';
import { getErrorMessage } from '../shared/api/apiError';
import {
  useBlockUserMutation,
  useGetBlockStatusQuery,
  type User,
  useUnblockUserMutation,
} from '../shared/api/generatedApi';

interface BlockControls {
  /** Whether the signed-in user has blocked `user`. */
  isBlocked: boolean;
  /** "Block" or "Unblock", for a `MenuSheet`. It opens the confirmation. */
  menuAction: MenuAction;
  /** Spread onto a `ConfirmSheet`. */
  confirmSheet: ComponentProps<typeof ConfirmSheet>;
}

const BLOCK_TEXTS = {
  verb: 'Block',
  result: 'blocked',
  consequence:
    "You won't be able to message, make offers to or buy from each other. The chat of an open order stays open. We won't notify them.",
};

const UNBLOCK_TEXTS = {
  verb: 'Unblock',
  result: 'unblocked',
  consequence: "You'll be able to message and buy from each other again.",
};

/** `user` is undefined while it loads. */
export function useBlockUser(
  user: Pick<User, 'id' | 'username'> | undefined,
): BlockControls {
  const { open, isOpen, onClose } = useSheet();
  const status = useGetBlockStatusQuery(user ? { id: user.id } : skipToken);
  const blockMutation = useBlockUserMutation();
  const unblockMutation = useUnblockUserMutation();

  const isBlocked = status.currentData?.isBlocked ?? false;
  const [changeBlock, request] = isBlocked ? unblockMutation : blockMutation;
  const { verb, result, consequence } = isBlocked ? UNBLOCK_TEXTS : BLOCK_TEXTS;
  const title = `${verb} ${user?.username ?? 'member'}`;

  async function confirmChange(): Promise<void> {
    if (user && !(await changeBlock({ id: user.id })).error) {
      onClose();
      showToast(`You've ${result} ${user.username}`);
    }
  }

  return {
    isBlocked,
    menuAction: {
      title,
      icon: Ban,
      isDestructive: !isBlocked,
      onPress() {
        request.reset();
        open();
      },
    },
    confirmSheet: {
      isOpen,
      onClose,
      title: `${title}?`,
      message: consequence,
      confirmLabel: verb,
      isDestructive: !isBlocked,
      isLoading: request.isLoading,
      error: getErrorMessage(request.error),
      onConfirm: confirmChange,
    },
  };
}
