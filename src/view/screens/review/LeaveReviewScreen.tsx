import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Avatar,
  Card,
  Column,
  showToast,
  SkeletonCards,
  Text,
} from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useCreateReviewMutation,
  useGetOrderQuery,
} from '../../../shared/api/generatedApi';
import { formatOrderTitle } from '../../../shared/utils/orderLabels';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { StarRating } from '../../elements/StarRating';

const MAX_TEXT_LENGTH = 500;

/** Indexed by the number of stars. */
const RATING_LABELS = ['Tap a star', 'Poor', 'Fair', 'OK', 'Good', 'Excellent'];

export function LeaveReviewScreen({
  route,
}: ScreenProps<'LeaveReview'>): ReactElement {
  const { orderId } = route.params;
  const query = useGetOrderQuery({ id: orderId });
  const [createReview] = useCreateReviewMutation();
  const form = useForm({ defaultValues: { stars: 0, text: '' } });
  const { field: stars, fieldState } = useController({
    control: form.control,
    name: 'stars',
    rules: { min: { value: 1, message: 'Choose 1 to 5 stars.' } },
  });
  const discardPrompt = useDiscardPrompt(
    form.formState.isDirty,
    'Discard your review?',
  );

  const submission = useSubmit(form, async reviewBody => {
    await createReview({ id: orderId, reviewBody }).unwrap();
    showToast('Thanks for your review');
    discardPrompt.leaveScreen();
  });

  return (
    <ScrollScreen
      title="Leave review"
      footer={
        query.currentData && (
          <SubmitButton label="Post review" submission={submission} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[250, 140]} />}
      >
        {({ otherParty, items, role }) => (
          <>
            <Card>
              <Column align="center" gap="sm">
                <Avatar
                  name={otherParty.username}
                  imageUrl={otherParty.avatarUrl}
                  size={64}
                />
                <Text
                  role="heading"
                  variant="heading"
                  align="center"
                  style={{ alignSelf: 'stretch' }}
                >
                  How was {role === 'buyer' ? 'buying from' : 'selling to'}{' '}
                  {otherParty.username}?
                </Text>
                <Text variant="detail" color="textSecondary" align="center">
                  {formatOrderTitle(items)}
                </Text>
                <StarRating value={stars.value} onChange={stars.onChange} />
                <Text
                  role={fieldState.error && 'alert'}
                  variant="label"
                  color={fieldState.error ? 'danger' : 'textSecondary'}
                >
                  {fieldState.error?.message ?? RATING_LABELS[stars.value]}
                </Text>
              </Column>
            </Card>
            <FormTextField
              control={form.control}
              name="text"
              label="Your review"
              placeholder="What should other members know?"
              hint={`Optional. It's shown on ${otherParty.username}'s profile, and can't be changed later.`}
              characterLimit={MAX_TEXT_LENGTH}
              multiline
            />
          </>
        )}
      </QueryView>
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}
