import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { ConfirmSheet } from '../../../design-system';

interface DiscardPrompt {
  sheet: ReactElement;
  /** Goes back without asking, once the form has been sent. */
  leaveScreen(): void;
}

/** Render `sheet`. It asks before the user leaves a screen with unsent input. */
export function useDiscardPrompt(
  hasUnsentInput: boolean,
  title: string,
): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSentRef = useRef(false);

  usePreventRemove(hasUnsentInput, ({ data }) =>
    isSentRef.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  const sheet = (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={title}
      message="What you've added hasn't been sent, and won't be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );

  return {
    sheet,
    leaveScreen() {
      isSentRef.current = true;
      navigation.goBack();
    },
  };
}
