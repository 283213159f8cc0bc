import { type ReactElement, useState } from 'react';
import { useColors } from '../../../design-system';
import type { Message } from '../../../shared/api/generatedApi';
import { PhotoView } from '../../elements/PhotoView';
import { BUBBLE_STYLES } from './Bubble';
import { useFreshPhoto } from './useFreshPhoto';

/** After a failed load, tries again with fresh URLs: at once, and on each reconnection. */
export function MessagePhoto({ message }: { message: Message }): ReactElement {
  const { skeleton } = useColors();
  // The list recycles its rows, so the state names the message.
  const [failedMessageId, setFailedMessageId] = useState<string>();
  const { photo, fetchedAtMs } = useFreshPhoto(
    message,
    failedMessageId === message.id,
  );

  return (
    <PhotoView
      key={fetchedAtMs}
      photo={photo}
      size="card"
      onError={() => setFailedMessageId(message.id)}
      style={[BUBBLE_STYLES.photo, { backgroundColor: skeleton }]}
    />
  );
}
