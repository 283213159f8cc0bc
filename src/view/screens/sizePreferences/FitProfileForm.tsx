import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Notice, showToast, TabSwitcher } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  type FitProfile,
  useReplaceFitProfileMutation,
} from '../../../shared/api/generatedApi';
import type { FitFilterKind } from '../../../shared/redux/searchSlice';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { ScrollScreen } from '../../elements/Screen';
import { ReferenceGarments } from './ReferenceGarments';
import { SizePicker } from './SizePicker';

const TABS = [
  { value: 'sizePreferences', label: 'Sizes' },
  { value: 'referenceMeasurements', label: 'Fits like mine' },
] as const;

interface FitProfileFormProps {
  profile: FitProfile;
  initialSection: FitFilterKind;
}

export function FitProfileForm({
  profile,
  initialSection,
}: FitProfileFormProps): ReactElement {
  const [section, setSection] = useState(initialSection);
  const [replaceFitProfile] = useReplaceFitProfileMutation();
  const form = useForm({
    values: profile,
    resetOptions: { keepDirtyValues: true },
  });
  const discardPrompt = useDiscardPrompt(
    form.formState.isDirty,
    'Discard your changes?',
  );
  const submission = useSubmit(form, async fitProfile => {
    await replaceFitProfile({ fitProfile }).unwrap();
    showToast('Your sizes are saved');
    discardPrompt.leaveScreen();
  });

  const sizesError = form.formState.errors.sizePreferences?.message;

  return (
    <ScrollScreen
      title="My sizes"
      footer={
        <>
          {sizesError && <Notice tone="danger" message={sizesError} />}
          <SubmitButton label="Save" submission={submission} />
        </>
      }
    >
      <TabSwitcher<FitFilterKind>
        tabs={TABS}
        value={section}
        onChange={setSection}
      />
      {section === 'sizePreferences' ? (
        <Controller
          key={section}
          control={form.control}
          name="sizePreferences"
          render={({ field }) => (
            <SizePicker value={field.value} onChange={field.onChange} />
          )}
        />
      ) : (
        <Controller
          key={section}
          control={form.control}
          name="referenceMeasurements"
          render={({ field }) => (
            <ReferenceGarments value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
