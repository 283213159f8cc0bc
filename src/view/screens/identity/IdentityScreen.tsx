import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import {
  HeroCard,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  SkeletonCards,
  Text,
} from '../../../design-system';
import {
  type IdentityState,
  type IdentityStatus,
  useGetIdentityStateQuery,
} from '../../../shared/api/generatedApi';
import { useFrame } from '../../../shared/realtime/RealtimeProvider';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { useIdentityCheck } from './useIdentityCheck';

interface StatusContent {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Present when the user can open the provider's page. */
  actionLabel?: string;
}

const CONTENT_BY_STATUS: Record<IdentityStatus, StatusContent> = {
  not_started: {
    icon: BadgeCheck,
    title: 'Get the Verified badge',
    message:
      "Show buyers that you're a real person. It's free and takes a few minutes.",
    actionLabel: 'Start the check',
  },
  processing: {
    icon: Clock,
    title: 'Waiting for your result',
    message:
      "We'll tell you as soon as it's in. If you didn't finish the check, you can carry on below.",
    actionLabel: 'Continue the check',
  },
  in_review: {
    icon: Clock,
    title: "We're taking a closer look",
    message:
      "A moderator is reviewing your check. There's nothing more to do, and we'll tell you the result.",
  },
  passed: {
    icon: BadgeCheck,
    title: "You're verified",
    message: 'The Verified badge shows on your profile and listings.',
  },
  failed: {
    icon: CircleAlert,
    title: "We couldn't verify you",
    message: 'You can try again, and keep buying and selling meanwhile.',
    actionLabel: 'Try again',
  },
};

function IdentityDetails({ state }: { state: IdentityState }): ReactElement {
  const { icon, title, message, actionLabel } = CONTENT_BY_STATUS[state.status];

  return (
    <>
      <HeroCard>
        <IconTile icon={icon} tone="hero" size={48} />
        <Text role="heading" variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHeroSecondary">{message}</Text>
      </HeroCard>
      {state.status === 'failed' && state.reason !== null && (
        <Notice tone="warning" title="What went wrong" message={state.reason} />
      )}
      {actionLabel !== undefined && (
        <ListGroup title="What you'll need">
          <ListRow
            icon={IdCard}
            title="Photo ID"
            subtitle="A passport or driving licence"
          />
          <ListRow
            icon={ScanFace}
            title="A selfie"
            subtitle="In good light, without a hat or sunglasses"
          />
        </ListGroup>
      )}
      <Notice
        tone="success"
        icon={Lock}
        title="Your documents stay private"
        message="They go straight to our payment provider. Rehang stores only the result, and members see only the badge."
      />
    </>
  );
}

export function IdentityScreen(): ReactElement {
  const query = useGetIdentityStateQuery();
  const submission = useIdentityCheck();
  const actionLabel =
    query.currentData &&
    CONTENT_BY_STATUS[query.currentData.status].actionLabel;

  // Every result arrives with a notification, which a dropped socket can miss.
  useFrame('notification.new', query.refetch);
  useFrame('ready', query.refetch);

  return (
    <ScrollScreen
      title="Identity check"
      onRefresh={query.refetch}
      footer={
        actionLabel && (
          <SubmitButton label={actionLabel} submission={submission} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[190, 150]} />}
      >
        {state => <IdentityDetails state={state} />}
      </QueryView>
    </ScrollScreen>
  );
}
