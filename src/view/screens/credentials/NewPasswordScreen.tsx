import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { showToast, Text } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signedIn } from '../../../shared/redux/sessionSlice';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { getDeviceName } from '../auth/getDeviceName';
import { CodeField } from './CodeField';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';

export function NewPasswordScreen({
  route,
}: ScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });

  const submission = useSubmit(form, async values => {
    const body = { ...values, email, deviceName: getDeviceName() };
    dispatch(signedIn(await resetPassword({ body }).unwrap()));
    showToast('Password changed');
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label="Save and sign in" submission={submission} />}
    >
      <FormIntro icon={MailCheck} title="Check your email">
        If <Text weight="semibold">{email}</Text> has an account, we've sent it
        a code.
      </FormIntro>
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
      <ResendCodeButton
        requestCode={() => requestCode({ body: { email } }).unwrap()}
      />
    </ScrollScreen>
  );
}
