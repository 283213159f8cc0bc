import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { showToast, SkeletonCards } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useGetClaimQuery,
  useRespondToClaimMutation,
} from '../../../shared/api/generatedApi';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { MAX_STATEMENT_LENGTH } from './claimLimits';
import { EvidenceField } from './EvidenceField';
import { ReportCard } from './StatementCard';
import { useEvidence } from './useEvidence';

export function ClaimResponseScreen({
  route,
}: ScreenProps<'ClaimResponse'>): ReactElement {
  const { orderId } = route.params;
  const query = useGetClaimQuery({ id: orderId });
  const [respondToClaim] = useRespondToClaimMutation();
  const evidence = useEvidence();
  const form = useForm({ defaultValues: { text: '' } });
  const discardPrompt = useDiscardPrompt(
    form.formState.isDirty || evidence.fileNames.length > 0,
    'Discard your response?',
  );

  const submission = useSubmit(form, async ({ text }) => {
    const claimResponseBody = { text, photos: await evidence.uploadPhotos() };
    await respondToClaim({ id: orderId, claimResponseBody }).unwrap();
    showToast('Response sent');
    discardPrompt.leaveScreen();
  });

  return (
    <ScrollScreen
      title="Your side"
      footer={<SubmitButton label="Send response" submission={submission} />}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[180]} />}>
        {claim => <ReportCard claim={claim} />}
      </QueryView>
      <FormTextField
        control={form.control}
        name="text"
        label="Your response"
        placeholder="Tell us how it looked when you sent it"
        hint="You can respond once. Your buyer and a moderator will read it."
        rules={{ required: 'Tell us your side.' }}
        characterLimit={MAX_STATEMENT_LENGTH}
        multiline
      />
      <EvidenceField
        evidence={evidence}
        hint="Photos of the item, the packing or your postage receipt all help."
      />
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
