import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import type { MenuAction } from '../../../design-system';
import {
  type LiveShow,
  useEndShowAsModeratorMutation,
} from '../../../shared/api/generatedApi';
import { getRuleTemplates } from './reportCase/decisionPrompts';
import { useReasonSheet } from './useReasonSheet';

const TEMPLATES = getRuleTemplates([
  'inappropriate',
  'harassment',
  'counterfeit',
  'scam',
  'underage',
]);

/** A moderator's menu action for the show that they are watching. Render `sheet` once. */
export function useEndShowAction(show: LiveShow): {
  action: MenuAction;
  sheet: ReactElement | null;
} {
  const [endShow] = useEndShowAsModeratorMutation();
  const { open, sheet } = useReasonSheet();

  function confirmEnd(): void {
    open({
      subjectId: show.id,
      title: 'End this show?',
      message: `It ends for everyone straight away. We'll tell ${show.host.username} why.`,
      confirmLabel: 'End show now',
      successMessage: 'Show ended',
      isDestructive: true,
      isShownToMember: true,
      templates: TEMPLATES,
      sendReason: reason =>
        endShow({ id: show.id, reasonBody: { reason } }).unwrap(),
    });
  }

  return {
    action: {
      title: 'End show',
      icon: OctagonX,
      isDestructive: true,
      onPress: confirmEnd,
    },
    sheet,
  };
}
