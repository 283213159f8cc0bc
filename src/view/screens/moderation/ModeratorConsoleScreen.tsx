import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import {
  Column,
  CountBadge,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  Row,
  SkeletonCards,
  Text,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import {
  type QueueCounts,
  useGetQueueCountsQuery,
} from '../../../shared/api/generatedApi';
import { formatCount } from '../../../shared/utils/text';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { type QueueName, QUEUES } from './queues';

/** Shows come first, because a live one cannot wait. */
const QUEUE_ORDER: QueueName[] = [
  'shows',
  'claims',
  'listings',
  'other',
  'verifications',
  'flags',
];

const POLLING_OPTIONS = {
  pollingInterval: 30_000,
  skipPollingIfUnfocused: true,
};

function Summary({ counts }: { counts: QueueCounts }): ReactElement {
  const totalCount = Object.values(counts).reduce(
    (sum, count) => sum + count,
    0,
  );

  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onHero">
          {totalCount === 0
            ? 'All clear'
            : `${formatCount(totalCount, 'case')} waiting`}
        </Text>
        <Text variant="detail" color="onHeroSecondary">
          Each queue starts with its oldest case. Cases that involve you go to
          another moderator.
        </Text>
      </Column>
    </HeroCard>
  );
}

function QueueCount({ count }: { count: number }): ReactElement {
  return (
    <Row gap="sm">
      <CountBadge count={count} />
      <Icon icon={ChevronRight} size={18} color="textTertiary" />
    </Row>
  );
}

export function ModeratorConsoleScreen({
  navigation,
}: ScreenProps<'ModeratorConsole'>): ReactElement {
  const query = useGetQueueCountsQuery(undefined, POLLING_OPTIONS);

  function openQueue(queue: QueueName): void {
    switch (queue) {
      case 'claims':
        return navigation.navigate('ClaimQueue');
      case 'verifications':
        return navigation.navigate('VerificationQueue');
      case 'flags':
        return navigation.navigate('FlagQueue');
      default:
        return navigation.navigate('CaseQueue', { queue });
    }
  }

  return (
    <ScrollScreen title="Moderator console" onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[116, 380, 150]} />}
      >
        {counts => (
          <>
            <Summary counts={counts} />
            <ListGroup title="Queues">
              {QUEUE_ORDER.map(queue => (
                <ListRow
                  key={queue}
                  icon={QUEUES[queue].icon}
                  title={QUEUES[queue].title}
                  trailing={<QueueCount count={counts[queue]} />}
                  onPress={() => openQueue(queue)}
                />
              ))}
            </ListGroup>
            <ListGroup title="Records">
              <ListRow
                icon={UserX}
                title="Suspended members"
                onPress={() => navigation.navigate('Suspensions')}
              />
              <ListRow
                icon={ScrollText}
                title="Audit log"
                onPress={() => navigation.navigate('AuditLog')}
              />
            </ListGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
