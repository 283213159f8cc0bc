import {
  type BrowserContext,
  test as baseTest,
  expect,
  type Page,
} from '@playwright/test';
import { createApiClient, type Member, signUpMember } from './api';
import { startApiServer } from './apiServer';

interface TestFixtures {
  /** A signed-out client, also for the `/dev` routes. */
  api: ReturnType<typeof createApiClient>;
  createMember(username: string): Promise<Member>;
  seller: Member;
  buyer: Member;
  moderator: Member;
  /** Opens the app on a phone of its own, signed in as `member`, at the in-app `path`. */
  openApp(member?: Member, path?: string): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  api: [
    async ({ apiUrl }, provide) => {
      const api = createApiClient(apiUrl);
      await api.post('/dev/reset');
      await provide(api);
    },
    { auto: true },
  ],

  createMember: ({ apiUrl }, provide) =>
    provide(username => signUpMember(apiUrl, username)),

  seller: ({ createMember }, provide) => createMember('maya_k').then(provide),

  buyer: ({ createMember }, provide) => createMember('jo_22').then(provide),

  moderator: async ({ createMember }, provide) => {
    const moderator = await createMember('sam_mod');
    await moderator.post('/dev/moderators');
    await provide(moderator);
  },

  openApp: async ({ browser, baseURL, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (member, path = '/') => {
      const localStorage = [{ name: 'rehang.preview.apiUrl', value: apiUrl }];

      if (member) {
        localStorage.push({
          name: 'rehang.preview.token',
          value: member.token,
        });
      }

      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL, localStorage }],
        },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(path);

      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
