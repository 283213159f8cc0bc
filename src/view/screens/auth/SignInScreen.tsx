import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Text } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { toApiError } from '../../../shared/api/apiError';
import { useSignInMutation } from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signedIn } from '../../../shared/redux/sessionSlice';
import { FormEmailField } from '../../elements/form/FormEmailField';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import {
  type Credentials,
  SuspendedAccountScreen,
} from '../suspendedAccount/SuspendedAccountScreen';
import { getDeviceName } from './getDeviceName';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [suspendedCredentials, setSuspendedCredentials] =
    useState<Credentials>();

  const submission = useSubmit(form, async values => {
    const body = { ...values, deviceName: getDeviceName() };

    try {
      dispatch(signedIn(await signIn({ body }).unwrap()));
    } catch (error) {
      if (toApiError(error).code !== 'account_suspended') {
        throw error;
      }

      setSuspendedCredentials(values);
    }
  });

  if (suspendedCredentials) {
    return <SuspendedAccountScreen credentials={suspendedCredentials} />;
  }

  return (
    <ScrollScreen
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      <Text role="heading" variant="display">
        Welcome back
      </Text>
      <Text color="textSecondary">Sign in to pick up where you left off.</Text>
      <FormEmailField
        control={form.control}
        name="email"
        rules={{ required: 'Enter your email or username.' }}
        label="Email or username"
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        label="Forgotten your password?"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </ScrollScreen>
  );
}
