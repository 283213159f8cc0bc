import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, Row, Text } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { useSignUpMutation } from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signedIn } from '../../../shared/redux/sessionSlice';
import { FormCheckbox } from '../../elements/form/FormCheckbox';
import { FormEmailField } from '../../elements/form/FormEmailField';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { getDeviceName } from './getDeviceName';

export function SignUpScreen({
  navigation,
}: ScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    defaultValues: {
      email: '',
      username: '',
      password: '',
      isAgeConfirmed: false,
      hasAcceptedTerms: false,
    },
  });

  const submission = useSubmit(form, async ({ email, username, password }) => {
    const body = { email, username, password, deviceName: getDeviceName() };
    dispatch(signedIn(await signUp({ body }).unwrap()));
  });

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors, submitCount } = form.formState;
  const hasOnlyCheckboxErrors =
    Boolean(errors.isAgeConfirmed ?? errors.hasAcceptedTerms) &&
    !(errors.email ?? errors.username ?? errors.password);

  // A checkbox takes no focus, so on a small screen its error would stay out of view.
  const revealCheckboxErrors = useEffectEvent(() => {
    if (hasOnlyCheckboxErrors) {
      scrollRef.current?.scrollToEnd();
    }
  });

  useEffect(() => revealCheckboxErrors(), [submitCount]);

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <Text role="heading" variant="display">
        Join Rehang
      </Text>
      <Text color="textSecondary">It's free, and so is selling.</Text>
      <FormEmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        control={form.control}
        name="username"
        rules={{ required: 'Choose a username.' }}
        label="Username"
        hint="Public. 3 to 20 letters, numbers or underscores."
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        rules={{ required: 'Choose a password.' }}
        hint="At least 8 characters."
        autoComplete="new-password"
        returnKeyType="done"
      />
      <View>
        <FormCheckbox
          control={form.control}
          name="isAgeConfirmed"
          rules={{ required: 'You need to be 13 or over to join.' }}
          label="I'm 13 or over"
        />
        <FormCheckbox
          control={form.control}
          name="hasAcceptedTerms"
          rules={{ required: 'Accept the terms to join.' }}
          label="I accept the terms of use"
        />
        <Row isWrapping justify="center">
          <Button
            label="Terms of use"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <Button
            label="Privacy notice"
            variant="plain"
            size="small"
            onPress={() =>
              navigation.navigate('Legal', { document: 'privacy' })
            }
          />
        </Row>
      </View>
    </ScrollScreen>
  );
}
