import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Section, showToast, Text } from '../../../../design-system';
import { useAccount } from '../../../../hooks/useAccount';
import { useSubmit } from '../../../../hooks/useSubmit';
import type { ScreenProps } from '../../../../navigation/routes';
import {
  useCreateShowMutation,
  useListShowsQuery,
} from '../../../../shared/api/generatedApi';
import { FormCheckbox } from '../../../elements/form/FormCheckbox';
import { FormTextField } from '../../../elements/form/FormTextField';
import { SubmitButton } from '../../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../../elements/form/useDiscardPrompt';
import { ScrollScreen } from '../../../elements/Screen';
import { ShowCard } from '../../../elements/ShowCard';
import { ItemsField } from './ItemsField';
import { ScheduleField } from './ScheduleField';

interface ShowForm {
  title: string;
  itemIds: string[];
  scheduledAt: string | null;
  isAdultConfirmed: boolean;
}

export function CreateShowScreen({
  navigation,
}: ScreenProps<'CreateShow'>): ReactElement {
  const [createShow] = useCreateShowMutation();
  const { currentData: ownShows } = useListShowsQuery({
    hostId: useAccount().id,
    limit: 1,
  });
  const nextShow = ownShows?.items[0];
  const form = useForm<ShowForm>({
    defaultValues: {
      title: '',
      itemIds: [],
      scheduledAt: null,
      isAdultConfirmed: false,
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const discardPrompt = useDiscardPrompt(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    'Discard this show?',
  );
  const submitLabel =
    form.watch('scheduledAt') === null ? 'Set up camera' : 'Schedule show';

  const submission = useSubmit(form, async ({ scheduledAt, ...values }) => {
    const showBody = { ...values, scheduledAt: scheduledAt ?? undefined };
    const show = await createShow({ showBody }).unwrap();

    if (scheduledAt === null) {
      navigation.push('Show', { showId: show.id });
    } else {
      showToast('Your show is scheduled');
      navigation.popTo('Shows');
    }
  });

  return (
    <ScrollScreen
      title="Go live"
      footer={
        <>
          <FormCheckbox
            control={form.control}
            name="isAdultConfirmed"
            rules={{ required: 'You must be 18 or over to host a show.' }}
            label="I'm 18 or over"
          />
          <SubmitButton
            label={submitLabel}
            offlineLabel="Reconnect to go live"
            submission={submission}
          />
        </>
      }
    >
      {nextShow ? (
        <>
          <Section title="Your next show">
            <ShowCard show={nextShow} />
          </Section>
          <Text role="heading" variant="heading">
            Start another
          </Text>
        </>
      ) : (
        <Text color="textSecondary">
          Show your items on camera, answer questions and sell as you go.
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="title"
        rules={{ required: 'Give your show a title.' }}
        label="Title"
        placeholder="Sunday wardrobe clear-out"
        characterLimit={80}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="scheduledAt"
        render={({ field, fieldState }) => (
          <ScheduleField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="itemIds"
        rules={{ required: 'Choose at least one item.' }}
        render={({ field, fieldState }) => (
          <ItemsField
            itemIds={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
