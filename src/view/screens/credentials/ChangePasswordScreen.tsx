import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { useChangePasswordMutation } from '../../../shared/api/generatedApi';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });

  const submission = useSubmit(form, async body => {
    await changePassword({ body }).unwrap();
    showToast('Password changed');
    navigation.goBack();
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <FormIntro icon={KeyRound} title="Change your password">
        You'll stay signed in here, and we'll sign you out everywhere else.
      </FormIntro>
      <FormPasswordField
        control={form.control}
        name="password"
        label="Current password"
        hint="Forgotten it? Sign out, then reset it from Sign in."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
    </ScrollScreen>
  );
}
