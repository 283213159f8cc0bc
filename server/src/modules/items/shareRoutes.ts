import type { Context } from '../../context.ts';
import { type HtmlPage, sendHtmlPage } from '../../http/htmlPage.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import type { App } from '../../module.ts';
import { createShareUrl, formatItemPrices, toItem } from './presenter.ts';
import { selectItem } from './queries.ts';
import type { Item } from './schemas.ts';

const BADGE_TEXTS: Partial<Record<Item['displayStatus'], string>> = {
  paused: 'Seller away',
  reserved: 'Reserved',
  sold: 'Sold',
};

function createSharePage(item: Item, url: string): HtmlPage {
  const badgeText = BADGE_TEXTS[item.displayStatus];
  const details = [
    item.brand,
    item.size && `Size ${item.size}`,
    formatItemPrices(item),
  ];

  return {
    title: item.title,
    description: details.filter(Boolean).join(' · '),
    url,
    imageUrl: item.photoUrls[0],
    badge: badgeText ? { text: badgeText } : undefined,
    sections: item.description
      ? [{ heading: 'From the seller', paragraphs: [item.description] }]
      : [],
    appPath: `/items/${item.id}`,
  };
}

export function registerItemShareRoutes(app: App, context: Context): void {
  app.get(
    '/share/items/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getItemSharePage',
        description: 'The HTML page that a link opens without the app.',
        params: IdParamsSchema,
      },
    },
    async (request, reply) => {
      const url = createShareUrl(context, request.params.id);
      const row = await selectItem(context.pool, request.params.id);

      if (!row || row.status === 'removed') {
        return sendHtmlPage(reply.code(404), {
          title: 'That item is no longer listed',
          description: 'There is plenty more on the rail in the app.',
          url,
          appPath: '/',
        });
      }

      return sendHtmlPage(reply, createSharePage(toItem(context, row), url));
    },
  );
}
