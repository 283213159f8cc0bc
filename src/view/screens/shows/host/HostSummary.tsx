import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  HeroCard,
  ListGroup,
  ListRow,
  Notice,
  Section,
  SkeletonCards,
  Text,
} from '../../../../design-system';
import {
  type LiveShow,
  type ShowSummary,
  useGetShowSummaryQuery,
} from '../../../../shared/api/generatedApi';
import { formatPrice } from '../../../../shared/utils/price';
import { formatCount } from '../../../../shared/utils/text';
import { QueryView } from '../../../elements/QueryView';
import { ScrollScreen } from '../../../elements/Screen';
import { ShowItemRow } from '../ShowItemRow';

function SummaryFigures({ summary }: { summary: ShowSummary }): ReactElement {
  const minuteCount = Math.max(1, Math.round(summary.durationSeconds / 60));

  return (
    <>
      <HeroCard>
        <Text variant="detail" color="onHeroSecondary">
          Sales in this show
        </Text>
        <Text
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatPrice(summary.salesMinor)}
        </Text>
        <Text variant="detail" color="onHeroSecondary">
          {formatCount(summary.soldItemCount, 'item')} sold
        </Text>
      </HeroCard>
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Time live"
          value={formatCount(minuteCount, 'minute')}
        />
        <ListRow
          icon={Users}
          title="Viewers"
          value={String(summary.totalViewerCount)}
        />
        <ListRow
          icon={Eye}
          title="Most at once"
          value={String(summary.peakViewerCount)}
        />
        <ListRow
          icon={MessageCircle}
          title="Messages"
          value={String(summary.messageCount)}
        />
      </ListGroup>
    </>
  );
}

export function HostSummary({ show }: { show: LiveShow }): ReactElement {
  const navigation = useNavigation();
  const query = useGetShowSummaryQuery({ id: show.id });
  const hasSales = Boolean(query.currentData?.soldItemCount);

  if (show.startedAt === null) {
    return (
      <ScrollScreen variant="modal">
        <EmptyState
          icon={Radio}
          title="This show was cancelled"
          message="Your items are still on sale."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      variant="modal"
      title="Your show has ended"
      footer={
        <>
          {hasSales && (
            <Button
              label="See orders to post"
              onPress={() => navigation.navigate('Orders', { tab: 'to_send' })}
            />
          )}
          <Button
            label="Done"
            variant={hasSales ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Text variant="title">{show.title}</Text>
      {show.endReason === 'moderator' && (
        <Notice
          tone="danger"
          message="A moderator ended this show. Any sales still stand."
        />
      )}
      {show.endReason === 'timeout' && (
        <Notice
          tone="warning"
          message="We lost your video for 2 minutes, so the show ended."
        />
      )}
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[136, 228]} />}
      >
        {summary => <SummaryFigures summary={summary} />}
      </QueryView>
      {show.items.length > 0 && (
        <Section title="In this show">
          <Card>
            {show.items.map(item => (
              <ShowItemRow key={item.id} item={item} />
            ))}
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
