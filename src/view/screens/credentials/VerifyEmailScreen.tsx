import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Notice, showToast, Text } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { toApiError } from '../../../shared/api/apiError';
import {
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
} from '../../../shared/api/generatedApi';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { CodeField } from './CodeField';
import { FormIntro } from './FormIntro';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyEmailScreen({
  navigation,
}: ScreenProps<'VerifyEmail'>): ReactElement {
  const { email } = useAccount();
  const [requestCode, codeRequest] = useRequestEmailVerificationMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useForm({ defaultValues: { code: '' } });

  useEffect(() => {
    void requestCode();
  }, [requestCode]);

  const submission = useSubmit(form, async body => {
    await verifyEmail({ body }).unwrap();
    showToast('Email verified');
    navigation.goBack();
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label="Verify email" submission={submission} />}
    >
      <FormIntro icon={MailCheck} title="Check your email">
        Enter the code we sent to <Text weight="semibold">{email}</Text>.
      </FormIntro>
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submission.submit}
      />
      {codeRequest.error ? (
        <Notice
          tone="danger"
          title="We couldn't send a code"
          message={toApiError(codeRequest.error).message}
        >
          <Button
            label="Try again"
            variant="secondary"
            size="small"
            onPress={requestCode}
          />
        </Notice>
      ) : (
        <ResendCodeButton requestCode={() => requestCode().unwrap()} />
      )}
      <Button
        label="Use a different email"
        variant="plain"
        size="small"
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </ScrollScreen>
  );
}
