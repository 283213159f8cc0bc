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
import type { ReactElement } from 'react';
import {
  Column,
  Divider,
  EmptyState,
  IconTile,
  Row,
  SPACING,
  Text,
  type Tone,
} from '../../../design-system';
import type { AuditEntry } from '../../../shared/api/generatedApi';
import { useAuditEntriesInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';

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

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { label, icon, tone } = ACTIONS[entry.action] ?? UNKNOWN_ACTION;

  return (
    <Row align="flex-start" gap="md" style={{ paddingVertical: SPACING.md }}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        <Column>
          <Text weight="bold">{label}</Text>
          <Text variant="label" weight="medium">
            {joinDetails([entry.subjectTitle, entry.affectedUser?.username])}
          </Text>
        </Column>
        {entry.reason !== '' && (
          <Text variant="detail" color="textSecondary">
            {entry.reason}
          </Text>
        )}
        <Text variant="footnote" color="textTertiary">
          {joinDetails([
            `By ${entry.moderator.username}`,
            formatDayAndTime(entry.createdAt),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

export function AuditLogScreen(): ReactElement {
  const query = useAuditEntriesInfiniteQuery(undefined);

  return (
    <Screen title="Audit log">
      <PagedList
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <AuditRow entry={item} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing logged yet"
            message="Every moderator's decision appears here, with its reason."
          />
        }
      />
    </Screen>
  );
}
