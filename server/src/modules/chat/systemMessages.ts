import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { appendMessage } from './appendMessage.ts';
import { lockOrCreateThread, type ThreadKey } from './threadLocks.ts';

interface SystemMessage extends ThreadKey {
  /** The order that the message links to. */
  orderId?: string;
  /** Both users read the same text, so it says "the buyer" or "the seller". */
  text: string;
}

/** Adds a message without a sender, and creates the thread if there is none. */
export async function addSystemMessage(
  context: Context,
  transaction: Transaction,
  { orderId, text, ...threadKey }: SystemMessage,
): Promise<void> {
  const thread = await lockOrCreateThread(
    transaction,
    threadKey,
    context.clock.now(),
  );

  await appendMessage(context, transaction, thread, {
    kind: 'system',
    orderId,
    text,
  });
}
