import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  Tag,
  Text,
} from '../../../../design-system';
import type {
  CaseAction,
  Report,
  ReportCase,
} from '../../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../../shared/utils/dates';
import {
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
} from '../../../../shared/utils/reportLabels';
import { formatCount, joinDetails } from '../../../../shared/utils/text';
import { describeMember } from '../describeMember';
import { MemberLink } from '../MemberLink';
import { EvidenceView } from './EvidenceView';

const DECISION_TITLES: Record<CaseAction, string> = {
  dismiss: 'Report dismissed',
  remove: 'Report upheld',
  suspend: 'Member suspended',
};

interface CaseProps {
  reportCase: ReportCase;
}

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <Card>
        <Column gap="md">{children}</Column>
      </Card>
    </Column>
  );
}

function TargetLink({ reportCase }: CaseProps): ReactElement | null {
  const navigation = useNavigation();
  const { targetType, targetId, isTargetVisible, isShowLive } = reportCase;

  if (!isTargetVisible) {
    return (
      <Row>
        <Tag
          label={`This ${REPORT_TARGET_NOUNS[targetType]} is no longer on Rehang`}
          tone="neutral"
        />
      </Row>
    );
  }

  if (targetType === 'item') {
    return (
      <Button
        label="See the listing now"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('ItemDetail', { itemId: targetId })}
      />
    );
  }

  if (targetType === 'show') {
    return (
      <Button
        label={isShowLive ? 'Watch it live' : 'See the show'}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Show', { showId: targetId })}
      />
    );
  }

  return null;
}

function ReportEntry({
  report,
  authorName,
}: {
  report: Report;
  authorName: string;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text weight="bold">{REPORT_REASON_LABELS[report.reason]}</Text>
      {report.details !== '' && <Text variant="detail">{report.details}</Text>}
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          report.reporter.username,
          formatDayAndTime(report.createdAt),
        ])}
      </Text>
      {report.changedEvidence && (
        <Column gap="sm">
          <Row>
            <Tag label="Edited before this report" />
          </Row>
          <EvidenceView
            evidence={report.changedEvidence}
            authorName={authorName}
          />
        </Column>
      )}
    </Column>
  );
}

export function CaseDetails({ reportCase }: CaseProps): ReactElement {
  const { author, decision, reports, upheldCaseCount } = reportCase;

  return (
    <>
      {decision && (
        <Notice
          title={DECISION_TITLES[decision.action]}
          message={decision.reason}
        />
      )}
      <Section title="As it was reported">
        <EvidenceView
          evidence={reportCase.evidence}
          authorName={author.username}
        />
        <TargetLink reportCase={reportCase} />
      </Section>
      <Section title={formatCount(reportCase.reportCount, 'report')}>
        {reports.map((report, index) => (
          <Column key={report.id} gap="md">
            {index > 0 && <Divider />}
            <ReportEntry report={report} authorName={author.username} />
          </Column>
        ))}
      </Section>
      <Section title="Member">
        <MemberLink user={author} subtitle={describeMember(author)} />
        <Row isWrapping gap="xs">
          {reportCase.isAuthorSuspended && (
            <Tag label="Suspended" tone="danger" />
          )}
          <Tag
            label={
              upheldCaseCount === 0
                ? 'No other reports upheld'
                : `${formatCount(upheldCaseCount, 'other report')} upheld`
            }
            tone={upheldCaseCount === 0 ? 'neutral' : 'warning'}
          />
        </Row>
      </Section>
    </>
  );
}
