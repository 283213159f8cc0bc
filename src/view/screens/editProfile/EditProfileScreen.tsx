import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import { useUpdateProfileMutation } from '../../../shared/api/generatedApi';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { ScrollScreen } from '../../elements/Screen';
import { AvatarField } from './AvatarField';

export function EditProfileScreen(): ReactElement {
  const { username, avatarUrl, bio } = useAccount();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: { avatarUrl, bio } });
  const [isUploading, setIsUploading] = useState(false);
  const discardPrompt = useDiscardPrompt(
    form.formState.isDirty,
    'Discard your changes?',
  );

  const submission = useSubmit(form, async body => {
    await updateProfile({ body }).unwrap();
    showToast('Profile saved');
    discardPrompt.leaveScreen();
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
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
