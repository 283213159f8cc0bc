import type { ReactElement } from 'react';
import type { SheetState } from '../../../../design-system';
import {
  type LiveShow,
  useEndShowMutation,
} from '../../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../../elements/ConfirmRequestSheet';

const END_TEXTS = {
  title: 'End your show?',
  message: "The video stops for everyone, and you can't restart it.",
  confirmLabel: 'End show',
  cancelLabel: 'Stay live',
};

const CANCEL_TEXTS = {
  title: 'Cancel this show?',
  message: 'It leaves the list of shows. Your items stay on sale.',
  confirmLabel: 'Cancel show',
  cancelLabel: 'Keep it',
};

interface EndShowSheetProps extends SheetState {
  show: LiveShow;
  /** Stops the video at once, even when the request then fails. */
  onConfirm(): void;
}

export function EndShowSheet({
  show,
  onConfirm,
  ...sheet
}: EndShowSheetProps): ReactElement {
  const [endShow] = useEndShowMutation();

  return (
    <ConfirmRequestSheet
      {...sheet}
      {...(show.status === 'live' ? END_TEXTS : CANCEL_TEXTS)}
      isDestructive
      isEnabledOffline={show.status === 'live'}
      sendRequest={() => {
        onConfirm();
        return endShow({ id: show.id }).unwrap();
      }}
    />
  );
}
