import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Column,
  HeroCard,
  ListGroup,
  showToast,
  SkeletonCards,
  Text,
} from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  type BundleDiscount,
  useGetOwnBundleDiscountsQuery,
  useReplaceBundleDiscountsMutation,
} from '../../../shared/api/generatedApi';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { useDiscardPrompt } from '../../elements/form/useDiscardPrompt';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { DiscountStepper } from './DiscountStepper';

const TITLE = 'Bundle discounts';
const MIN_ITEM_COUNTS = [2, 3, 5] as const;

/** Gives every tier, with 0% for one that the seller has not set. */
function toTiers(discounts: BundleDiscount[]): BundleDiscount[] {
  return MIN_ITEM_COUNTS.map(
    minItemCount =>
      discounts.find(discount => discount.minItemCount === minItemCount) ?? {
        minItemCount,
        percent: 0,
      },
  );
}

function DiscountEditor({
  discounts,
}: {
  discounts: BundleDiscount[];
}): ReactElement {
  const [replaceDiscounts] = useReplaceBundleDiscountsMutation();
  const form = useForm({ defaultValues: { tiers: toTiers(discounts) } });
  const tiers = useWatch({ control: form.control, name: 'tiers' });
  const { isDirty } = form.formState;
  const discardPrompt = useDiscardPrompt(isDirty, 'Discard your changes?');

  const submission = useSubmit(form, async values => {
    const bundleDiscounts = {
      discounts: values.tiers.filter(tier => tier.percent > 0),
    };

    await replaceDiscounts({ bundleDiscounts }).unwrap();
    showToast('Discounts saved');
    discardPrompt.leaveScreen();
  });

  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <SubmitButton
          label="Save discounts"
          isDisabled={!isDirty}
          submission={submission}
        />
      }
    >
      <HeroCard>
        <Column gap="xs">
          <Text variant="title" color="onHero">
            Sell more in one parcel
          </Text>
          <Text variant="detail" color="onHeroSecondary">
            Buyers see your discounts as they pick, and pay for postage once.
          </Text>
        </Column>
      </HeroCard>
      <ListGroup>
        {tiers.map(({ minItemCount, percent }, index) => (
          <DiscountStepper
            key={minItemCount}
            label={`${minItemCount}+ items`}
            percent={percent}
            onChange={value =>
              form.setValue(`tiers.${index}.percent`, value, {
                shouldDirty: true,
              })
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        Buyers get the biggest discount they qualify for. It comes off your item
        prices, and can't be combined with an accepted offer.
      </Text>
      {discardPrompt.sheet}
    </ScrollScreen>
  );
}

export function BundleDiscountsScreen(): ReactElement {
  const query = useGetOwnBundleDiscountsQuery();

  if (query.currentData) {
    return <DiscountEditor discounts={query.currentData.discounts} />;
  }

  return (
    <ScrollScreen title={TITLE}>
      <QueryFallback
        query={query}
        skeleton={<SkeletonCards heights={[116, 196]} />}
      />
    </ScrollScreen>
  );
}
