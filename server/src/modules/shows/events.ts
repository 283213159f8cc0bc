import type { Context } from '../../context.ts';
import type { EventHandlers, EventPayloads } from '../../realtime/events.ts';
import { getUser } from '../users/service.ts';
import { selectMessageForDelivery } from './chatQueries.ts';
import { loadShowItems, toShowMessage } from './presenter.ts';
import { selectOpenShowsWithItems, selectShow } from './queries.ts';

declare module '../../realtime/events.ts' {
  interface EventPayloads {
    show_started: { showId: string };
    show_ended: { showId: string };
    show_pins_changed: { showId: string };
    show_message_sent: { showId: string; messageId: string };
    show_message_deleted: { showId: string; messageId: string };
    show_viewer_removed: { showId: string; userId: string };
  }
}

function hasLocalViewers(context: Context, showId: string): boolean {
  return context.sockets.getConnections(`show:${showId}`).length > 0;
}

/** Sends the changed items alone, which keeps the frame small enough for thousands of viewers. */
async function pushPins(
  context: Context,
  showId: string,
  changedItemIds: string[] = [],
): Promise<void> {
  const show =
    hasLocalViewers(context, showId) &&
    (await selectShow(context.pool, showId));

  if (show) {
    const { items, pinnedItemIds } = await loadShowItems(context, show);

    context.sockets.broadcast(`show:${showId}`, {
      type: 'show.pinned',
      data: {
        showId,
        pinnedItemIds,
        itemIds: items.map(item => item.id),
        changedItems: items.filter(item => changedItemIds.includes(item.id)),
      },
    });
  }
}

async function pushChangedItems(
  context: Context,
  { itemIds }: EventPayloads['items_changed'],
): Promise<void> {
  for (const show of await selectOpenShowsWithItems(context.pool, itemIds)) {
    await pushPins(context, show.id, itemIds);
  }
}

async function pushMessage(
  context: Context,
  { showId, messageId }: EventPayloads['show_message_sent'],
): Promise<void> {
  const row =
    hasLocalViewers(context, showId) &&
    (await selectMessageForDelivery(context.pool, messageId));

  if (!row) {
    return;
  }

  const message = toShowMessage(row, await getUser(context, row.senderId));
  const text = JSON.stringify({ type: 'show.message', data: message });
  const hiddenFromUserIds = new Set(row.hiddenFromUserIds);

  context.sockets
    .getConnections(`show:${showId}`)
    .filter(connection => !hiddenFromUserIds.has(connection.session.userId))
    .forEach(connection => connection.sendText(text));
}

function unsubscribeRemovedViewer(
  { sockets }: Context,
  data: EventPayloads['show_viewer_removed'],
): void {
  const topic = `show:${data.showId}` as const;

  sockets.broadcast(topic, { type: 'show.viewer_removed', data });
  sockets
    .getConnections(`user:${data.userId}`)
    .forEach(connection => sockets.unsubscribe(connection, topic));
}

export const showEventHandlers: EventHandlers = {
  // Every socket has the topic `show:all`, since Home's banner follows these two.
  show_started: ({ sockets }, data) =>
    sockets.broadcast('show:all', { type: 'show.started', data }),
  show_ended: ({ sockets }, data) =>
    sockets.broadcast('show:all', { type: 'show.ended', data }),
  show_pins_changed: (context, { showId }) => pushPins(context, showId),
  items_changed: pushChangedItems,
  show_message_sent: pushMessage,
  show_message_deleted: ({ sockets }, data) =>
    sockets.broadcast(`show:${data.showId}`, {
      type: 'show.message_deleted',
      data,
    }),
  show_viewer_removed: unsubscribeRemovedViewer,
};
