import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import type { QueueCounts } from '../../../shared/api/generatedApi';

export type QueueName = keyof QueueCounts;

interface Queue {
  title: string;
  icon: LucideIcon;
  emptyMessage: string;
}

export const QUEUES: Record<QueueName, Queue> = {
  claims: {
    title: 'Claims',
    icon: Scale,
    emptyMessage: 'No order is in dispute.',
  },
  verifications: {
    title: 'Identity checks',
    icon: BadgeCheck,
    emptyMessage: 'No check needs a closer look.',
  },
  listings: {
    title: 'Reported listings',
    icon: Shirt,
    emptyMessage: 'No listing is waiting for a decision.',
  },
  shows: {
    title: 'Reported shows',
    icon: Radio,
    emptyMessage: 'No show is waiting for a decision.',
  },
  other: {
    title: 'Other reports',
    icon: Flag,
    emptyMessage: 'No profile, review or message is waiting for a decision.',
  },
  flags: {
    title: 'Payment alerts',
    icon: Banknote,
    emptyMessage: 'No refunds, payouts or parcels need your attention.',
  },
};
