import type { Item, LiveShow, ShowMessage } from '../api/generatedApi';
import type { FrameType, ServerFrames } from './frames';
import { useFrame } from './RealtimeProvider';

interface ShowFrame {
  showId: string;
}

declare module './frames' {
  interface ServerFrames {
    'show.started': ShowFrame;
    'show.ended': ShowFrame;
    'show.joined': ShowFrame;
    'show.pinned': ShowFrame & {
      pinnedItemIds: string[];
      itemIds: string[];
      changedItems: Item[];
    };
    'show.viewers': ShowFrame & Pick<LiveShow, 'viewerCount'>;
    'show.message': ShowMessage;
    'show.message_deleted': ShowFrame & { messageId: string };
    'show.viewer_removed': ShowFrame & { userId: string };
  }
}

/** Like `useFrame`, for the frames of one show. */
export function useShowFrame<Type extends Extract<FrameType, `show.${string}`>>(
  showId: string,
  type: Type,
  listener: (data: ServerFrames[Type]) => void,
): void {
  useFrame(type, data => {
    if (data.showId === showId) {
      listener(data);
    }
  });
}
