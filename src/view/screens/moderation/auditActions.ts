import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Banknote from 'lucide-react-native/icons/banknote';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type Tone } from '../../../design-system';

interface ActionAppearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

const ACTIONS: Record<string, ActionAppearance> = {
  claim_refunded: { label: 'Refunded a buyer', icon: Scale, tone: 'info' },
  claim_released: { label: 'Paid a seller', icon: Scale, tone: 'info' },
  verification_approved: {
    label: 'Approved an identity check',
    icon: BadgeCheck,
    tone: 'success',
  },
  verification_rejected: {
    label: 'Rejected an identity check',
    icon: BadgeX,
    tone: 'warning',
  },
  report_dismissed: {
    label: 'Dismissed a report',
    icon: FlagOff,
    tone: 'neutral',
  },
  item_removed: { label: 'Removed a listing', icon: Trash, tone: 'danger' },
  review_removed: { label: 'Removed a review', icon: Trash, tone: 'danger' },
  message_removed: { label: 'Removed a message', icon: Trash, tone: 'danger' },
  show_message_removed: {
    label: 'Removed a show message',
    icon: Trash,
    tone: 'danger',
  },
  show_ended: { label: 'Ended a show', icon: Radio, tone: 'danger' },
  user_suspended: { label: 'Suspended a member', icon: UserX, tone: 'danger' },
  suspension_lifted: {
    label: 'Lifted a suspension',
    icon: UserCheck,
    tone: 'success',
  },
  flag_resolved: {
    label: 'Resolved a payment alert',
    icon: Banknote,
    tone: 'success',
  },
};

/** For an action that a newer server logs. */
const UNKNOWN_ACTION: ActionAppearance = {
  label: 'Took an action',
  icon: ScrollText,
  tone: 'neutral',
};

export function getActionAppearance(action: string): ActionAppearance {
  return ACTIONS[action] ?? UNKNOWN_ACTION;
}
