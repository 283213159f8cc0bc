import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Button,
  Column,
  Notice,
  Row,
  SkeletonCards,
  SPACING,
  Text,
} from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListingOptions } from '../../../hooks/useListingOptions';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ListingBody } from '../../../shared/api/generatedApi';
import { formatPrice, parsePrice } from '../../../shared/utils/price';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { ListingFields } from './ListingFields';
import { type ListingForm, toListingBody } from './listingForm';
import { usePhotoUploads } from './usePhotoUploads';

export const LISTING_SKELETON = (
  <SkeletonCards heights={[130, 76, 76, 100, 112]} />
);

interface ListingFormScreenProps {
  form: ListingForm;
  title: string;
  actions?: ReactNode;
  submitLabel: string;
  offlineMessage: string;
  onSubmit(body: ListingBody): Promise<void>;
}

/** The screen that Sell and Edit share. */
export function ListingFormScreen({
  form,
  submitLabel,
  offlineMessage,
  onSubmit,
  ...headerProps
}: ListingFormScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const optionsQuery = useListingOptions();
  const uploads = usePhotoUploads(form);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { amountMinor = 0 } = parsePrice(
    useWatch({ control: form.control, name: 'priceText' }),
  );
  const { errors, submitCount } = form.formState;
  const [firstError] = Object.values(errors);
  const hasPhotoError = errors.photos !== undefined;

  const submission = useSubmit(form, values =>
    uploads.sendWithPhotoUrls(photoUrls =>
      onSubmit(toListingBody(values, photoUrls)),
    ),
  );

  useEffect(() => {
    if (hasPhotoError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasPhotoError, submitCount]);

  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" color="warning">
          {offlineMessage}
        </Text>
      )}
      {submission.error && (
        <Notice tone="danger" message={submission.error.message} />
      )}
      {firstError && (
        <Text variant="caption" color="danger">
          Some details are missing or need a change.
        </Text>
      )}
      <Row isWrapping style={styles.actions}>
        <Column>
          <Text variant="footnote" color="textSecondary">
            No fees. You get
          </Text>
          <Text variant="heading">{formatPrice(amountMinor)}</Text>
        </Column>
        <Button
          label={submitLabel}
          isFlexible
          isDisabled={!isOnline}
          isLoading={submission.isSubmitting}
          onPress={submission.submit}
          style={styles.submitButton}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      {...headerProps}
      variant="modal"
      scrollRef={scrollRef}
      footer={optionsQuery.currentData && footer}
    >
      <QueryView query={optionsQuery} skeleton={LISTING_SKELETON}>
        {options => (
          <ListingFields form={form} uploads={uploads} options={options} />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: SPACING.xl, rowGap: SPACING.xs },
  submitButton: { minWidth: 140 },
});
