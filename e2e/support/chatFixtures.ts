import { getVisibleText } from './actions';
import { createThread } from './chats';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** An empty thread, open on the buyer's phone and on the seller's. */
  chat: async ({ buyer, seller, openApp }, provide) => {
    const thread = await createThread(buyer, seller);
    const buyerPage = await openApp(buyer, `/threads/${thread.id}`);
    const sellerPage = await openApp(seller, `/threads/${thread.id}`);

    await getVisibleText(buyerPage, 'Say hello').waitFor();
    await getVisibleText(sellerPage, 'Say hello').waitFor();
    await provide({ buyer, seller, thread, buyerPage, sellerPage });
  },
});
