import type { Context } from '../../context.ts';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import type { App } from '../../module.ts';
import { ShareSlugParamsSchema } from './schemas.ts';
import { findShowBySlug } from './service.ts';
import { createMissingSharePage, createSharePage } from './sharePage.ts';

const config = { access: 'public' } as const;

/** A setting that is absent gives an empty list, which associates no app. */
function splitSetting(setting: string | undefined): string[] {
  return setting?.split(',').map(value => value.trim()) ?? [];
}

export function registerShareRoutes(app: App, context: Context): void {
  const {
    PUBLIC_URL,
    ANDROID_PACKAGE_NAME,
    ANDROID_CERTIFICATE_FINGERPRINTS,
    IOS_APP_IDS,
  } = context.config;

  app.get(
    '/share/:shareSlug',
    {
      config,
      schema: {
        operationId: 'getShowSharePage',
        description: 'The HTML page that a link opens without the app.',
        params: ShareSlugParamsSchema,
      },
    },
    async (request, reply) => {
      const { shareSlug } = request.params;
      const show = await findShowBySlug(context, shareSlug, undefined);

      // The title of a show that a moderator ended may be what broke the rules.
      return show && show.endReason !== 'moderator'
        ? sendHtmlPage(reply, createSharePage(show))
        : sendHtmlPage(reply.code(404), createMissingSharePage(PUBLIC_URL));
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    { config, schema: { operationId: 'getAndroidAppLinks' } },
    () =>
      splitSetting(ANDROID_CERTIFICATE_FINGERPRINTS).map(fingerprint => ({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: [fingerprint],
        },
      })),
  );

  app.get(
    '/.well-known/apple-app-site-association',
    { config, schema: { operationId: 'getIosUniversalLinks' } },
    () => ({
      applinks: {
        details: splitSetting(IOS_APP_IDS).map(appId => ({
          appIDs: [appId],
          components: [{ '/': '/share/*' }],
        })),
      },
    }),
  );
}
