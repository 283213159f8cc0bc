import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { ItemDetail } from '../../../shared/api/generatedApi';
import { BuyerActions } from './BuyerActions';
import { SellerActions } from './SellerActions';

export function ItemActions({ item }: { item: ItemDetail }): ReactElement {
  const navigation = useNavigation();
  const isOwnItem = item.sellerId === useAccount().id;
  const { orderId } = item;

  if (orderId) {
    return (
      <Button
        label="View order"
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
    );
  }

  return isOwnItem ? (
    <SellerActions item={item} />
  ) : (
    <BuyerActions item={item} />
  );
}
