import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  EmptyState,
  Notice,
  showToast,
  SkeletonCards,
} from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import {
  type ClaimReason,
  useGetOrderQuery,
  useOpenClaimMutation,
} from '../../../shared/api/generatedApi';
import { formatOtherParty } from '../../../shared/utils/orderLabels';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { OrderLines } from '../../elements/orders/OrderLines';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { MAX_STATEMENT_LENGTH } from './claimLimits';
import { ClaimReasonField } from './ClaimReasonField';
import { EvidenceField } from './EvidenceField';
import { useEvidence } from './useEvidence';

export function ReportProblemScreen({
  route,
}: ScreenProps<'ReportProblem'>): ReactElement {
  const { orderId } = route.params;
  const query = useGetOrderQuery({ id: orderId });
  const [openClaim, request] = useOpenClaimMutation();
  const evidence = useEvidence();
  const form = useForm<{ reason: ClaimReason; details: string }>({
    defaultValues: { reason: undefined, details: '' },
  });
  const reason = useController({
    control: form.control,
    name: 'reason',
    rules: { required: 'Choose what went wrong.' },
  });
  const isReportable =
    query.currentData?.availableActions.includes('report_problem') ||
    request.isLoading ||
    request.isSuccess;
  const discardPrompt = useDiscardPrompt(
    isReportable && (form.formState.isDirty || evidence.fileNames.length > 0),
    'Discard your report?',
  );

  const submission = useSubmit(form, async values => {
    const claimBody = { ...values, photos: await evidence.uploadPhotos() };
    await openClaim({ id: orderId, claimBody }).unwrap();
    showToast('Report sent');
    discardPrompt.leaveScreen();
  });

  return (
    <ScrollScreen
      title="Report a problem"
      footer={
        isReportable && (
          <SubmitButton label="Send report" submission={submission} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[96, 200, 140]} />}
      >
        {order =>
          isReportable ? (
            <>
              <OrderLines
                lines={order.items}
                partyText={formatOtherParty(order)}
              />
              <ClaimReasonField
                reasons={order.availableClaimReasons}
                value={reason.field.value}
                error={reason.fieldState.error?.message}
                onChange={reason.field.onChange}
              />
              <FormTextField
                control={form.control}
                name="details"
                label="Details"
                placeholder="Tell us what happened"
                rules={{ required: 'Tell us what happened.' }}
                characterLimit={MAX_STATEMENT_LENGTH}
                multiline
              />
              <EvidenceField
                evidence={evidence}
                hint="Show the problem up close, and the packaging if you can."
              />
              <Notice
                tone="success"
                icon={ShieldCheck}
                message={`We won't pay ${order.otherParty.username} until a moderator has heard you both.`}
              />
            </>
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title="This order has moved on"
              message={`It can no longer be reported. ${order.nextStep.body}`}
              action={{
                label: 'Back to order',
                onPress: discardPrompt.leaveScreen,
              }}
            />
          )
        }
      </QueryView>
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
