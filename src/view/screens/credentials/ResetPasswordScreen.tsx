import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { useRequestPasswordResetMutation } from '../../../shared/api/generatedApi';
import { FormEmailField } from '../../elements/form/FormEmailField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { FormIntro } from './FormIntro';

export function ResetPasswordScreen({
  navigation,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const [requestCode] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: '' } });

  const submission = useSubmit(form, async body => {
    await requestCode({ body }).unwrap();
    navigation.navigate('NewPassword', { email: body.email.trim() });
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <FormIntro icon={KeyRound} title="Reset your password">
        Enter your account's email and we'll send you a code.
      </FormIntro>
      <FormEmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </ScrollScreen>
  );
}
