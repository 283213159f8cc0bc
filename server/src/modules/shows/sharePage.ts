import { formatDeadline } from '../../formatting.ts';
import type { HtmlPage } from '../../http/htmlPage.ts';
import type { LiveShow } from './schemas.ts';

function describeStatus({
  status,
  host,
  scheduledAt,
}: LiveShow): Pick<HtmlPage, 'badge' | 'description'> {
  switch (status) {
    case 'live':
      return {
        badge: { text: 'LIVE', isLive: true },
        description: `${host.username} is live on Rehang. Watch, chat and buy, with every purchase protected.`,
      };
    case 'scheduled':
      return {
        badge: { text: 'Coming up' },
        description: `${host.username} goes live on Rehang ${scheduledAt ? `on ${formatDeadline(scheduledAt)}` : 'soon'}.`,
      };
    case 'ended':
      return {
        badge: { text: 'Ended' },
        description: `This show has ended. See what ${host.username} still has for sale on Rehang.`,
      };
  }
}

export function createSharePage(show: LiveShow): HtmlPage {
  return {
    ...describeStatus(show),
    title: show.title,
    url: show.shareUrl,
    imageUrl: show.coverPhoto?.detailUrl,
    appPath: `/share/${show.shareSlug}`,
  };
}

export function createMissingSharePage(url: string): HtmlPage {
  return {
    title: "We couldn't find that show",
    description: 'Check the link, or see who is live now in the app.',
    url,
    appPath: '/shows',
  };
}
