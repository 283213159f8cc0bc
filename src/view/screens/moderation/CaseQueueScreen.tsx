import type { ReactElement } from 'react';
import { Avatar, Tag } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import type { CaseSummary } from '../../../shared/api/generatedApi';
import { useOpenCasesInfiniteQuery } from '../../../shared/api/moderationApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import {
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
} from '../../../shared/utils/reportLabels';
import { formatCount, joinDetails } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';
import { Screen } from '../../elements/Screen';
import { QueueCard } from './QueueCard';
import { QueueList } from './QueueList';
import { QUEUES } from './queues';

function getCaseTitle({ evidence, targetType }: CaseSummary): string {
  return evidence.title ?? `Reported ${REPORT_TARGET_NOUNS[targetType]}`;
}

function CaseCard({
  summary,
  onPress,
}: {
  summary: CaseSummary;
  onPress(): void;
}): ReactElement {
  const { author, evidence, reportCount } = summary;

  return (
    <QueueCard
      leading={
        evidence.photos[0] ? (
          <Thumbnail photo={evidence.photos[0]} />
        ) : (
          <Avatar
            name={author.username}
            imageUrl={author.avatarUrl}
            size={56}
          />
        )
      }
      title={getCaseTitle(summary)}
      subtitle={joinDetails([
        author.username,
        formatDayAndTime(summary.createdAt),
      ])}
      tags={
        <>
          {summary.isShowLive && <Tag label="LIVE" tone="live" />}
          <Tag label={REPORT_REASON_LABELS[summary.reason]} tone="warning" />
          {reportCount > 1 && (
            <Tag label={formatCount(reportCount, 'report')} tone="neutral" />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

export function CaseQueueScreen({
  navigation,
  route,
}: ScreenProps<'CaseQueue'>): ReactElement {
  const { queue } = route.params;
  const query = useOpenCasesInfiniteQuery(queue);

  return (
    <Screen title={QUEUES[queue].title}>
      <QueueList
        queue={queue}
        query={query}
        renderCard={summary => (
          <CaseCard
            summary={summary}
            onPress={() =>
              navigation.navigate('ReportCase', { caseId: summary.id })
            }
          />
        )}
      />
    </Screen>
  );
}
