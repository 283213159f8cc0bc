import { readFile } from 'node:fs/promises';
import formbody from '@fastify/formbody';
import { Type } from 'typebox';
import type { App } from '../../../src/module.ts';
import { loadBankAccountForm } from './bankAccountForm.ts';
import { loadCardForm } from './cardForm.ts';
import { loadChallengeForm } from './challengeForm.ts';
import type { FormLoader, PageContext } from './hostedForm.ts';
import { loadIdentityForm } from './identityForm.ts';
import { renderPage } from './renderPage.ts';

const HTML_TYPE = 'text/html; charset=utf-8';
const FONT_DIRECTORY = '../../../../assets/fonts';

const ASSETS = [
  { name: 'page.css', directory: '.', type: 'text/css' },
  { name: 'page.js', directory: '.', type: 'text/javascript' },
  { name: 'DMSans-Regular.ttf', directory: FONT_DIRECTORY, type: 'font/ttf' },
  { name: 'DMSans-Bold.ttf', directory: FONT_DIRECTORY, type: 'font/ttf' },
];

const FORM_LOADERS = {
  card: loadCardForm,
  challenge: loadChallengeForm,
  'bank-account': loadBankAccountForm,
  identity: loadIdentityForm,
};

const FINISHED_PAGE = renderPage({
  title: 'All done',
  description: "We're taking you back to the app.",
  isFinished: true,
});

const EXPIRED_PAGE = renderPage({
  title: 'This page has expired',
  description: 'Go back to the app to see where things stand.',
});

/** The preview frames these pages from another origin, over plain HTTP. */
const PAGE_OPTIONS = {
  config: { access: 'public' },
  helmet: {
    frameguard: false,
    contentSecurityPolicy: {
      directives: { frameAncestors: null, upgradeInsecureRequests: null },
    },
  },
} as const;

function registerFormRoutes(
  app: App,
  context: PageContext,
  name: string,
  loadForm: FormLoader,
): void {
  const params = Type.Object({ pageId: Type.String() });
  const body = Type.Record(Type.String(), Type.String());

  app.get(
    `/${name}/:pageId`,
    { ...PAGE_OPTIONS, schema: { params } },
    async (request, reply) => {
      const form = await loadForm(context, request.params.pageId);
      reply.type(HTML_TYPE).code(form ? 200 : 404);

      return form ? renderPage(form.content) : EXPIRED_PAGE;
    },
  );

  app.post(
    `/${name}/:pageId`,
    { ...PAGE_OPTIONS, schema: { params, body } },
    async (request, reply) => {
      const form = await loadForm(context, request.params.pageId);
      reply.type(HTML_TYPE);

      if (!form) {
        return reply.code(404).send(EXPIRED_PAGE);
      }

      const errors = await form.submitValues(request.body);

      if (errors) {
        return renderPage(form.content, request.body, errors);
      }

      await context.deliverWebhooks();
      return FINISHED_PAGE;
    },
  );
}

export async function registerHostedPages(
  app: App,
  context: PageContext,
): Promise<void> {
  await app.register(formbody);

  for (const [name, loadForm] of Object.entries(FORM_LOADERS)) {
    registerFormRoutes(app, context, name, loadForm);
  }

  for (const { name, directory, type } of ASSETS) {
    const file = new URL(`${directory}/${name}`, import.meta.url);

    app.get(
      `/assets/${name}`,
      { config: { access: 'public' } },
      async (_, reply) => reply.type(type).send(await readFile(file)),
    );
  }
}
