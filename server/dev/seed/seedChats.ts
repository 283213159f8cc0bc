import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { sendMessage } from '../../src/modules/chat/messages.ts';
import { markThreadRead } from '../../src/modules/chat/readReceipts.ts';
import type {
  MessageSend,
  ThreadDetail,
} from '../../src/modules/chat/schemas.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import type { Offer } from '../../src/modules/offers/schemas.ts';
import { type Member, postPhoto, unwrapResponse } from '../apiClient.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

/** Older listings may have been sold by an earlier seed step. */
const ON_SALE_ITEM_COUNT = 20;

interface DemoChat {
  buyer: Member;
  seller: Member;
  item: Item;
  send(
    sender: Member,
    content: Pick<MessageSend, 'text' | 'photoUrl'>,
  ): Promise<void>;
  markRead(reader: Member): Promise<void>;
  makeOffer(): Promise<Offer>;
}

async function openChat(
  seed: SeedContext,
  buyer: Member,
  item: Item | undefined,
): Promise<DemoChat> {
  const seller = Object.values(seed.members).find(
    ({ id }) => id === item?.sellerId,
  );

  if (!item || !seller) {
    throw new Error(
      `no listing on sale for the demo chat of ${buyer.username}`,
    );
  }

  const { id: threadId } = await unwrapResponse(
    buyer.post<ThreadDetail>('/threads', { itemId: item.id }),
  );
  const markRead = (reader: Member): Promise<void> =>
    markThreadRead(seed.context, reader.id, { threadId });

  return {
    buyer,
    seller,
    item,
    markRead,
    async send(sender, content) {
      await markRead(sender);
      await sendMessage(seed.context, sender.id, {
        threadId,
        clientMessageId: randomUUID(),
        ...content,
      });
    },
    makeOffer() {
      const amountMinor = Math.floor((item.priceMinor * 0.88) / 50) * 50;
      return unwrapResponse(
        buyer.post<Offer>('/offers', { itemId: item.id, amountMinor }),
      );
    },
  };
}

async function uploadCloseUp({ seller, item }: DemoChat): Promise<string> {
  const { pathname } = new URL(String(item.photoUrls[0]));
  const closeUp = await sharp(
    await unwrapResponse(seller.get<Buffer>(pathname)),
  )
    .resize(1200, 1600)
    .extract({ left: 250, top: 500, width: 700, height: 700 })
    .jpeg()
    .toBuffer();

  return (await unwrapResponse(postPhoto(seller, closeUp, 'message'))).url;
}

async function seedAnsweredQuestion(chat: DemoChat): Promise<void> {
  await chat.send(chat.buyer, {
    text: 'Hello, could you post this before the weekend?',
  });
  await chat.send(chat.seller, {
    text: 'Yes, I pass the parcel shop every morning.',
  });
  await chat.send(chat.buyer, { text: "Perfect, I'll have a think tonight." });
  await chat.markRead(chat.seller);
}

async function seedUnreadReply(chat: DemoChat): Promise<void> {
  await chat.send(chat.buyer, { text: 'Is the colour true to the photos?' });
  await chat.send(chat.seller, {
    text: 'Very close. They were taken in daylight, with no filter.',
  });
}

async function seedAcceptedOffer(chat: DemoChat): Promise<void> {
  await chat.send(chat.buyer, { text: 'Hi! Any signs of wear?' });
  await chat.send(chat.seller, { photoUrl: await uploadCloseUp(chat) });
  await chat.send(chat.seller, { text: 'Only a little, you can see it here.' });
  const offer = await chat.makeOffer();
  await unwrapResponse(chat.seller.post(`/offers/${offer.id}/accept`));
  await chat.send(chat.buyer, { text: 'Lovely, thank you!' });
  await chat.markRead(chat.seller);
}

async function seedPendingOffer(chat: DemoChat): Promise<void> {
  await chat.send(chat.buyer, {
    text: 'Love this. Would you take a little less?',
  });
  await chat.makeOffer();
}

export async function seedChats(seed: SeedContext): Promise<void> {
  const {
    maya_k: maya,
    jo_22: jo,
    hana_m: hana,
    rosie_rails: rosie,
  } = seed.members;
  const itemsOnSale = seed.items.slice(0, ON_SALE_ITEM_COUNT);
  const mayaItems = itemsOnSale.filter(item => item.sellerId === maya.id);
  const otherItems = itemsOnSale.filter(
    item => item.sellerId !== maya.id && item.sellerId !== jo.id,
  );

  // The inbox is in id order, so these chats are later than the demo orders' events.
  setHoursAgo(seed, 1);
  await seedAnsweredQuestion(await openChat(seed, rosie, mayaItems.at(-1)));
  setHoursAgo(seed, 0.75);
  await seedUnreadReply(await openChat(seed, jo, otherItems.at(-1)));
  setHoursAgo(seed, 0.5);
  await seedAcceptedOffer(await openChat(seed, jo, mayaItems.at(-1)));
  setHoursAgo(seed, 0.25);
  await seedPendingOffer(await openChat(seed, hana, mayaItems[0]));
}
