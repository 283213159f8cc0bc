import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet, showToast } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import { useUpdateProfileMutation } from '../../../shared/api/generatedApi';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { AvatarField } from './AvatarField';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const { username, avatarUrl, bio } = useAccount();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: { avatarUrl, bio } });
  const [isUploading, setIsUploading] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSavedRef = useRef(false);

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  usePreventRemove(form.formState.isDirty, ({ data }) =>
    isSavedRef.current
      ? leaveScreen(data.action)
      : setBlockedAction(data.action),
  );

  const submission = useSubmit(form, async body => {
    await updateProfile({ body }).unwrap();
    isSavedRef.current = true;
    showToast('Profile saved');
    navigation.goBack();
  });

  return (
    <ScrollScreen
      title="Edit profile"
      footer={
        <SubmitButton
          label="Save profile"
          submission={submission}
          isDisabled={isUploading}
        />
      }
    >
      <AvatarField
        control={form.control}
        username={username}
        isUploading={isUploading}
        onUploadingChange={setIsUploading}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="Your style, your sizes, how quickly you post"
        hint="Everyone can see this, so leave out contact details."
        characterLimit={300}
        multiline
      />
      <ConfirmSheet
        isOpen={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        title="Discard your changes?"
        message="Your profile will stay as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && leaveScreen(blockedAction)}
      />
    </ScrollScreen>
  );
}
