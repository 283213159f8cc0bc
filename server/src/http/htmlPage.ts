import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';

/** Every string is escaped, so it can hold text that a user typed. */
export interface HtmlPage {
  title: string;
  /** Shown under the title, and in link previews. */
  description: string;
  /** The page's own public URL. */
  url: string;
  imageUrl?: string;
  badge?: { text: string; isLive?: boolean };
  sections?: { heading: string; paragraphs: string[] }[];
  /** The deep link that "Open in app" opens, such as `/share/7f3a`. */
  appPath?: string;
}

const STYLES = `
  :root { color-scheme: light dark; --canvas: #f8fafc; --card: #fff; --tint: #eff6ff;
    --text: #0f172a; --secondary: #475569; --action: #1e3a8a; --on-action: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --canvas: #040814; --card: #0d1730; --tint: #132040;
      --text: #f8fafc; --secondary: #cbd5e1; --action: #f5c451; --on-action: #040814; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 440px; margin: auto; padding: 16px; background: var(--canvas); color: var(--text);
    font: 16px/1.5 'DM Sans', system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 8px; padding: 8px 0 16px; font-size: 24px; font-weight: 700; }
  svg { fill: none; stroke: var(--action); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
  main { overflow: hidden; border: 1px solid #94a3b829; border-radius: 24px; background: var(--card); }
  img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; background: var(--tint); }
  article { display: grid; gap: 12px; padding: 24px; }
  h1 { font-size: 24px; line-height: 1.25; }
  h2 { margin-top: 12px; font-size: 18px; }
  p, footer { color: var(--secondary); }
  .badge { justify-self: start; padding: 4px 8px; border-radius: 8px; background: var(--tint); font-size: 13px; font-weight: 700; }
  .live { background: #dc2626; color: #fff; }
  a { margin-top: 12px; padding: 14px; border-radius: 16px; background: var(--action); color: var(--on-action);
    font-weight: 700; text-align: center; text-decoration: none; }
  footer { padding: 24px 0; font-size: 14px; text-align: center; }
`;

const renderPage = Handlebars.compile<HtmlPage>(`<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · Rehang</title>
    <meta name="description" content="{{description}}">
    <meta property="og:site_name" content="Rehang">
    <meta property="og:type" content="website">
    <meta property="og:title" content="{{title}}">
    <meta property="og:description" content="{{description}}">
    <meta property="og:url" content="{{url}}">
    {{#if imageUrl}}
    <meta property="og:image" content="{{imageUrl}}">
    <meta name="twitter:card" content="summary_large_image">
    {{/if}}
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <svg width="32" height="32" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M9.5 6.5a2.5 2.5 0 1 1 3.7 2.2c-.8.4-1.2 1-1.2 1.8V11l8.9 6a1.1 1.1 0 0 1-.6 2H3.7a1.1 1.1 0 0 1-.6-2L12 11"/>
      </svg>
      rehang
    </header>
    <main>
      {{#if imageUrl}}<img src="{{imageUrl}}" alt="">{{/if}}
      <article>
        {{#with badge}}<span class="badge {{#if isLive}}live{{/if}}">{{text}}</span>{{/with}}
        <h1>{{title}}</h1>
        <p>{{description}}</p>
        {{#each sections}}
        <h2>{{heading}}</h2>
        {{#each paragraphs}}<p>{{this}}</p>{{/each}}
        {{/each}}
        {{#if appPath}}<a href="rehang:/{{appPath}}">Open in app</a>{{/if}}
      </article>
    </main>
    <footer>Good clothes deserve another outing.</footer>
  </body>
</html>
`);

export function sendHtmlPage(
  reply: FastifyReply,
  page: HtmlPage,
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderPage(page));
}
