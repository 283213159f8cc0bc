import {
  api,
  type ShowMessage,
  useListShowMessagesQuery,
} from '../../../../shared/api/generatedApi';
import { useShowFrame } from '../../../../shared/realtime/useShowFrame';
import { useAppDispatch } from '../../../../shared/redux/hooks';

const MAX_MESSAGE_COUNT = 60;

/** The latest messages of a show's chat, newest first. */
export function useShowMessages(showId: string): ShowMessage[] {
  const dispatch = useAppDispatch();
  const queryArg = { id: showId, limit: MAX_MESSAGE_COUNT };
  const query = useListShowMessagesQuery(queryArg);

  function updateMessages(
    update: (messages: ShowMessage[]) => ShowMessage[],
  ): void {
    dispatch(
      api.util.updateQueryData('listShowMessages', queryArg, page => {
        page.items = update(page.items);
      }),
    );
  }

  useShowFrame(showId, 'show.joined', () =>
    dispatch(api.util.invalidateTags(['ShowMessages'])),
  );

  useShowFrame(showId, 'show.message', message =>
    updateMessages(messages =>
      [message, ...messages.filter(({ id }) => id !== message.id)].slice(
        0,
        MAX_MESSAGE_COUNT,
      ),
    ),
  );

  useShowFrame(showId, 'show.message_deleted', ({ messageId }) =>
    updateMessages(messages => messages.filter(({ id }) => id !== messageId)),
  );

  useShowFrame(showId, 'show.viewer_removed', ({ userId }) =>
    updateMessages(messages =>
      messages.filter(({ sender }) => sender.id !== userId),
    ),
  );

  return query.currentData?.items ?? [];
}
