import type { ReactElement } from 'react';
import { Button, Row, SkeletonCards } from '../../../../design-system';
import type { ScreenProps } from '../../../../navigation/routes';
import {
  type CaseAction,
  type ReportCase,
  useDecideCaseMutation,
  useGetCaseQuery,
} from '../../../../shared/api/generatedApi';
import { REPORT_TARGET_NOUNS } from '../../../../shared/utils/reportLabels';
import { QueryView } from '../../../elements/QueryView';
import { ScrollScreen } from '../../../elements/Screen';
import { useReasonSheet } from '../useReasonSheet';
import { CaseDetails } from './CaseDetails';
import { getDecisionPrompts } from './decisionPrompts';

const ACTION_VARIANTS = {
  dismiss: 'secondary',
  remove: 'primary',
  suspend: 'danger',
} as const;

interface CaseActionsProps {
  reportCase: ReportCase;
  onChoose(action: CaseAction): void;
}

function CaseActions({ reportCase, onChoose }: CaseActionsProps): ReactElement {
  const { availableActions, targetType } = reportCase;
  const labels: Record<CaseAction, string> = {
    dismiss: 'Dismiss',
    remove: targetType === 'show' ? 'End show' : 'Remove',
    suspend: 'Suspend',
  };

  return (
    <Row gap="sm" isWrapping>
      {availableActions.map(action => (
        <Button
          key={action}
          label={labels[action]}
          variant={ACTION_VARIANTS[action]}
          onPress={() => onChoose(action)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}

export function ReportCaseScreen({
  navigation,
  route,
}: ScreenProps<'ReportCase'>): ReactElement {
  const id = route.params.caseId;
  const query = useGetCaseQuery({ id });
  const [decideCase] = useDecideCaseMutation();
  const reasonSheet = useReasonSheet();
  const reportCase = query.currentData;

  function confirmDecision(openCase: ReportCase, action: CaseAction): void {
    reasonSheet.open({
      ...getDecisionPrompts(openCase)[action],
      subjectId: id,
      async sendReason(reason) {
        await decideCase({ id, caseDecisionBody: { action, reason } }).unwrap();
        navigation.goBack();
      },
    });
  }

  return (
    <ScrollScreen
      title={
        reportCase
          ? `Reported ${REPORT_TARGET_NOUNS[reportCase.targetType]}`
          : 'Report'
      }
      onRefresh={query.refetch}
      footer={
        reportCase &&
        !reportCase.decision && (
          <CaseActions
            reportCase={reportCase}
            onChoose={action => confirmDecision(reportCase, action)}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[280, 120, 120]} />}
      >
        {loadedCase => <CaseDetails reportCase={loadedCase} />}
      </QueryView>
      {reasonSheet.sheet}
    </ScrollScreen>
  );
}
