import { createApiClient } from '../support/api';
import { API_URL } from './apiUrl';

export const DEMO_PASSWORD = 'rehang-demo';

async function signIn(username: string) {
  const { token, user } = await createApiClient(API_URL).post('/auth/login', {
    username,
    password: DEMO_PASSWORD,
    deviceName: 'Pixel 9',
  });

  return { ...createApiClient(API_URL, token), id: user.id, token };
}

/** Signs the demo members in, and finds the ids that the screens' paths name. */
export async function loadDemoData() {
  const buyer = await signIn('jo_22');
  const seller = await signIn('maya_k');

  const listRecords = async (path: string) => (await buyer.get(path)).items;
  const items = await listRecords(`/users/${seller.id}/items`);
  const orders = await listRecords('/orders?role=buyer');
  const threads = await listRecords('/threads');
  const shows = await listRecords('/shows');
  const savedSearches = await listRecords('/saved-searches');
  const liveShow = shows.find(show => show.status === 'live');

  const ids: Record<string, string | undefined> = {
    seller: seller.id,
    item: items.find(item => item.status === 'active')?.id,
    sold_item: orders.at(0)?.items[0].itemId,
    thread: threads.find(thread => !thread.orderId)?.id,
    savedSearch: savedSearches[0]?.id,
    // No list holds an ended show. It is the first that the seed creates.
    ended_show: '1',
    ...Object.fromEntries(shows.map(show => [`${show.status}_show`, show.id])),
    ...Object.fromEntries(
      orders.toReversed().map(order => [`${order.status}_order`, order.id]),
    ),
  };

  return {
    tokens: {
      buyer: buyer.token,
      seller: seller.token,
      moderator: (await signIn('sam_mod')).token,
      host: (await signIn(liveShow.host.username)).token,
      /** Has no orders, and an unverified email address. */
      newMember: (await signIn('isla_b')).token,
      visitor: undefined,
    },
    resolvePath: (path: string) =>
      path.replace(/:(\w+)/g, (_, name) => {
        if (!ids[name]) {
          throw new Error(
            `path ${path}: the demo data has no id named ${name}`,
          );
        }

        return ids[name];
      }),
  };
}

export type DemoData = Awaited<ReturnType<typeof loadDemoData>>;
export type DemoUser = keyof DemoData['tokens'];
