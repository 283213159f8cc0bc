import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Divider,
  Notice,
  Row,
  Section,
  Tag,
} from '../../../../design-system';
import type {
  CaseAction,
  ReportCase,
} from '../../../../shared/api/generatedApi';
import { formatCount } from '../../../../shared/utils/text';
import { describeMember } from '../describeMember';
import { MemberLink } from '../MemberLink';
import { EvidenceView } from './EvidenceView';
import { ReportEntry } from './ReportEntry';
import { TargetLink } from './TargetLink';

const DECISION_TITLES: Record<CaseAction, string> = {
  dismiss: 'Report dismissed',
  remove: 'Report upheld',
  suspend: 'Member suspended',
};

export function CaseDetails({
  reportCase,
}: {
  reportCase: ReportCase;
}): ReactElement {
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
        <Card>
          <EvidenceView
            evidence={reportCase.evidence}
            authorName={author.username}
          />
          <TargetLink reportCase={reportCase} />
        </Card>
      </Section>
      <Section title={formatCount(reportCase.reportCount, 'report')}>
        <Card>
          {reports.map((report, index) => (
            <Column key={report.id} gap="md">
              {index > 0 && <Divider />}
              <ReportEntry report={report} authorName={author.username} />
            </Column>
          ))}
        </Card>
      </Section>
      <Section title="Member">
        <Card>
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
        </Card>
      </Section>
    </>
  );
}
