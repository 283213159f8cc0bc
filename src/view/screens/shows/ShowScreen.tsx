import type { ComponentProps, ReactElement } from 'react';
import { SkeletonCards } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetSharedShowQuery } from '../../../shared/api/generatedApi';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { HostStage } from './host/HostStage';
import { HostSummary } from './host/HostSummary';
import { useLiveShow } from './useLiveShow';
import { ViewerShow } from './watch/ViewerShow';

function PendingShow({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>): ReactElement {
  return (
    <ScrollScreen variant="modal">
      <QueryFallback
        query={query}
        skeleton={<SkeletonCards heights={[360, 64, 84]} />}
      />
    </ScrollScreen>
  );
}

function ShowContent({ showId }: { showId: string }): ReactElement {
  const account = useAccount();
  const query = useLiveShow(showId);
  const show = query.currentData;

  if (!show) {
    return <PendingShow query={query} />;
  }

  if (show.hostId !== account.id) {
    return <ViewerShow show={show} />;
  }

  return show.status === 'ended' ? (
    <HostSummary show={show} />
  ) : (
    <HostStage show={show} />
  );
}

export function ShowScreen({ route }: ScreenProps<'Show'>): ReactElement {
  return <ShowContent key={route.params.showId} showId={route.params.showId} />;
}

export function SharedShowScreen({
  route,
}: ScreenProps<'SharedShow'>): ReactElement {
  const query = useGetSharedShowQuery({ shareSlug: route.params.shareSlug });

  return query.currentData ? (
    <ShowContent showId={query.currentData.id} />
  ) : (
    <PendingShow query={query} />
  );
}
