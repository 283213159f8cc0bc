import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import type { App } from '../../module.ts';

const APP_LINK_PATH = '/open';

const AppLinkQuerySchema = Type.Object({
  path: Type.String({ pattern: '^(/[a-z0-9-]+)+$', maxLength: 100 }),
});

/** A web link to the app's screen at `path`. Mail clients do not link a `rehang://` URL. */
export function createAppLink(context: Context, path: string): string {
  return `${context.config.PUBLIC_URL}${APP_LINK_PATH}?path=${path}`;
}

export function registerAppLinkRoute(app: App, context: Context): void {
  app.get(
    APP_LINK_PATH,
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getAppLinkPage',
        description: 'The HTML page that a link in an email opens.',
        querystring: AppLinkQuerySchema,
      },
    },
    ({ query: { path } }, reply) =>
      sendHtmlPage(reply, {
        title: 'Continue in the app',
        description: 'Open this page on the phone where you use Rehang.',
        url: createAppLink(context, path),
        appPath: path,
      }),
  );
}
