import Copy from 'lucide-react-native/icons/copy';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Divider,
  Sheet,
  showToast,
  Text,
  useSheet,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { TrackingEvent } from '../../../shared/api/generatedApi';
import { DetailRow } from '../../elements/orders/DetailRow';
import { TrackingHistory } from '../../elements/orders/TrackingHistory';

interface TrackingRowProps {
  trackingNo: string;
  events: TrackingEvent[];
}

export function TrackingRow({
  trackingNo,
  events,
}: TrackingRowProps): ReactElement {
  const { clipboard } = useServices();
  const sheet = useSheet();

  function copyTrackingNo(): void {
    clipboard.copyText(trackingNo);
    showToast('Tracking number copied');
  }

  return (
    <>
      <DetailRow
        icon={Truck}
        label="Tracking"
        value={trackingNo}
        action={{ label: 'Track', onPress: sheet.open }}
      />
      <Sheet {...sheet} title="Tracking">
        <Card>
          <Text weight="bold" selectable>
            {trackingNo}
          </Text>
          <Divider />
          <TrackingHistory events={events} />
        </Card>
        <Button
          label="Copy tracking number"
          icon={Copy}
          variant="secondary"
          onPress={copyTrackingNo}
        />
      </Sheet>
    </>
  );
}
