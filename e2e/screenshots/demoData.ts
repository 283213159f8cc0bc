import { createApiClient } from '../support/api';
import { API_URL } from './apiUrl';

async function signIn(username: string) {
  const { token, user } = await createApiClient(API_URL).post('/auth/login', {
    username,
    password: 'rehang-demo',
  });

  return { ...createApiClient(API_URL, token), id: user.id, token };
}

/** Signs the demo members in, and finds the ids that the screens' paths name. */
export async function loadDemoData() {
  const buyer = await signIn('jo_22');
  const seller = await signIn('maya_k');
  const moderator = await signIn('sam_mod');

  const listRecords = async (path: string) => (await buyer.get(path)).items;
  const items = await listRecords(`/users/${seller.id}/items`);
  const orders = await listRecords('/orders?role=buyer');
  const threads = await listRecords('/threads');
  const shows = await listRecords('/shows');
  const savedSearches = await listRecords('/saved-searches');

  const ids: Record<string, string | undefined> = {
    seller: seller.id,
    item: items.find(item => item.status === 'active')?.id,
    thread: threads.find(thread => !thread.orderId)?.id,
    savedSearch: savedSearches[0]?.id,
    ...Object.fromEntries(shows.map(show => [`${show.status}_show`, show.id])),
    ...Object.fromEntries(
      orders.toReversed().map(order => [`${order.status}_order`, order.id]),
    ),
  };

  return {
    tokens: {
      buyer: buyer.token,
      seller: seller.token,
      moderator: moderator.token,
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
