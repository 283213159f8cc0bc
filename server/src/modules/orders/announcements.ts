import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { formatDeadline, formatPrice } from '../../formatting.ts';
import { addSystemMessage } from '../chat/systemMessages.ts';
import { createNotification } from '../notifications/service.ts';
import { ANNOUNCEMENTS, type AnnouncementType } from './announcementTexts.ts';
import { type OrderLineRow, selectOrderLines } from './detailQueries.ts';
import { publishOrderUpdated } from './events.ts';
import type { OrderRow } from './queries.ts';

export async function getOrderContents(
  database: Database,
  orderId: string,
): Promise<{ firstLine: OrderLineRow; description: string }> {
  const [firstLine, ...otherLines] = await selectOrderLines(database, [
    orderId,
  ]);

  if (!firstLine) {
    throw new Error(`order ${orderId} has no lines`);
  }

  const suffix = otherLines.length > 0 ? ` and ${otherLines.length} more` : '';
  return { firstLine, description: `“${firstLine.title}”${suffix}` };
}

/** Tells the parties by notification, email, chat and socket. `order` is the updated row. */
export async function announceOrderChange(
  context: Context,
  transaction: Transaction,
  order: OrderRow,
  type: AnnouncementType,
): Promise<void> {
  const { id: orderId, buyerId, sellerId } = order;
  const { firstLine, description } = await getOrderContents(
    transaction,
    orderId,
  );
  const announcement = ANNOUNCEMENTS[type]({
    items: description,
    deadline: order.deadlineAt ? formatDeadline(order.deadlineAt) : '',
    earnings: formatPrice(order.itemMinor),
    total: formatPrice(order.totalMinor),
  });

  for (const role of ['buyer', 'seller'] as const) {
    const text = announcement[role];

    if (text) {
      await createNotification(context, transaction, {
        userId: role === 'buyer' ? buyerId : sellerId,
        type: `order_${type}`,
        title: text[0],
        body: text[1],
        path: `/orders/${orderId}${announcement.isAboutClaim ? '/claim' : ''}`,
        listingPhoto: firstLine.photos[0],
        shouldEmail: !announcement.isEmailSkipped,
      });
    }
  }

  if (announcement.chat) {
    await addSystemMessage(context, transaction, {
      itemId: firstLine.itemId,
      buyerId,
      sellerId,
      orderId,
      text: announcement.chat,
    });
  }

  publishOrderUpdated(context, transaction, order);
}
