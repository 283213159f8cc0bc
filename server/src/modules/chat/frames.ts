import { defineFrameHandler } from '../../realtime/frames.ts';
import { sendFrame } from '../../realtime/socketHub.ts';
import { sendMessage } from './messages.ts';
import { markThreadRead } from './readReceipts.ts';
import { MessageSendSchema, ThreadReadSchema } from './schemas.ts';

export const messageSendHandler = defineFrameHandler(
  'message.send',
  MessageSendSchema,
  async (context, connection, request) => {
    const { duplicate } = await sendMessage(
      context,
      connection.session.userId,
      request,
    );

    // A resend means that the sender missed the acknowledgement. Nobody else needs it again.
    if (duplicate) {
      sendFrame(connection, { type: 'message.new', data: duplicate });
    }
  },
);

export const threadReadHandler = defineFrameHandler(
  'thread.read',
  ThreadReadSchema,
  (context, connection, request) =>
    markThreadRead(context, connection.session.userId, request),
);
