import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import {
  type ItemDetail,
  useGetRelatedItemsQuery,
  useGetSellerBundleDiscountsQuery,
} from '../../../shared/api/generatedApi';
import { ItemCarousel } from './ItemCarousel';

function BundleLink({ item }: { item: ItemDetail }): ReactElement {
  const navigation = useNavigation();
  const { sellerId } = item;
  const discounts =
    useGetSellerBundleDiscountsQuery({ id: sellerId }).data?.discounts ?? [];
  const maxPercent = Math.max(0, ...discounts.map(({ percent }) => percent));
  const itemId = item.availableActions.includes('buy') ? item.id : undefined;

  return (
    <ListGroup>
      <ListRow
        icon={Layers}
        title="Shop a bundle"
        subtitle={
          maxPercent > 0
            ? `Up to ${maxPercent}% off, and one postage`
            : 'Buy several and pay one postage'
        }
        onPress={() => navigation.navigate('Bundle', { sellerId, itemId })}
      />
    </ListGroup>
  );
}

/** Secondary content: absent while it loads, and when its request fails. */
export function RelatedItems({
  item,
}: {
  item: ItemDetail;
}): ReactElement | null {
  const isOwnItem = item.sellerId === useAccount().id;
  const { currentData: related } = useGetRelatedItemsQuery({ id: item.id });

  if (!related) {
    return null;
  }

  return (
    <>
      <ItemCarousel
        title={isOwnItem ? 'Your other items' : 'More from this seller'}
        items={related.sellerItems}
      >
        {!isOwnItem && <BundleLink item={item} />}
      </ItemCarousel>
      <ItemCarousel title="Similar items" items={related.similarItems} />
    </>
  );
}
