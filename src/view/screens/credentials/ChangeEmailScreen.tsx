import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { useChangeEmailMutation } from '../../../shared/api/generatedApi';
import { FormEmailField } from '../../elements/form/FormEmailField';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { FormIntro } from './FormIntro';

export function ChangeEmailScreen({
  navigation,
}: ScreenProps<'ChangeEmail'>): ReactElement {
  const { email } = useAccount();
  const [changeEmail] = useChangeEmailMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const submission = useSubmit(form, async body => {
    await changeEmail({ body }).unwrap();
    navigation.replace('VerifyEmail');
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label="Save email" submission={submission} />}
    >
      <FormIntro icon={Mail} title="Change your email">
        We'll send a code to the new address, and tell{' '}
        <Text weight="semibold">{email}</Text> about the change.
      </FormIntro>
      <FormEmailField
        control={form.control}
        name="email"
        label="New email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </ScrollScreen>
  );
}
