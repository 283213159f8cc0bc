import type { ReactElement } from 'react';
import { Column, Row, Tag, Text } from '../../../../design-system';
import type { Report } from '../../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../../shared/utils/dates';
import { REPORT_REASON_LABELS } from '../../../../shared/utils/reportLabels';
import { joinDetails } from '../../../../shared/utils/text';
import { EvidenceView } from './EvidenceView';

export function ReportEntry({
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
