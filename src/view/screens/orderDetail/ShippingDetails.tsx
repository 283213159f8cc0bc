import MapPin from 'lucide-react-native/icons/map-pin';
import PackageIcon from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../design-system';
import type { Order } from '../../../shared/api/generatedApi';
import {
  formatAddress,
  formatShortAddress,
} from '../../../shared/utils/addresses';
import { useAddressPicker } from '../../elements/addresses/useAddressPicker';
import { DetailRow } from '../../elements/orders/DetailRow';
import { TrackingRow } from './TrackingRow';

export function ShippingDetails({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const { trackingNo, deliveryAddress, availableActions } = order;
  const senderPicker = useAddressPicker('sender');
  const isSenderEditable = availableActions.includes('get_label');
  const senderAddress = isSenderEditable
    ? senderPicker.address
    : order.senderAddress;

  if (trackingNo === null && !deliveryAddress) {
    return null;
  }

  return (
    <>
      <ListGroup>
        {trackingNo !== null && (
          <TrackingRow trackingNo={trackingNo} events={order.trackingEvents} />
        )}
        {deliveryAddress && (
          <DetailRow
            icon={MapPin}
            label="Deliver to"
            value={deliveryAddress.fullName}
            description={formatAddress(deliveryAddress)}
          />
        )}
        {senderAddress && (
          <DetailRow
            icon={PackageIcon}
            label="Send from"
            value={formatShortAddress(senderAddress)}
            action={
              isSenderEditable
                ? { label: 'Change', onPress: senderPicker.open }
                : undefined
            }
          />
        )}
      </ListGroup>
      {senderPicker.sheet}
    </>
  );
}
