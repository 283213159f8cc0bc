import { expect, test } from 'vitest';
import { createLiveShow } from '../../support/shows.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer({
  environment: {
    ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
    IOS_APP_IDS: 'TEAM123456.uk.rehang.app',
  },
});

async function getSharePage(show) {
  return (await server.app.inject(`/share/${show.shareSlug}`)).body;
}

test('the share page has preview tags', async () => {
  const { show } = await createLiveShow(server, { title: 'Coats' });

  const html = await getSharePage(show);

  expect(html).toContain('<meta property="og:title" content="Coats">');
  expect(html).toContain(
    `<meta property="og:image" content="${show.coverPhoto.detailUrl}">`,
  );
});

test('the share page links to the show in the app', async () => {
  const { show } = await createLiveShow(server);

  expect(await getSharePage(show)).toContain(
    `<a href="rehang://share/${show.shareSlug}">Open in app</a>`,
  );
});

test('markup in a title is escaped', async () => {
  const { show } = await createLiveShow(server, {
    title: '"><script>alert(1)</script>',
  });

  expect(await getSharePage(show)).not.toContain('<script>');
});

test("an ended show's page says so", async () => {
  const { host, show } = await createLiveShow(server);

  await host.post(`/shows/${show.id}/end`);

  expect(await getSharePage(show)).toContain('This show has ended.');
});

test('an unknown slug gives an HTML page with status 404', async () => {
  const response = await server.app.inject('/share/unknown');

  expect(response.statusCode).toBe(404);
  expect(response.headers['content-type']).toContain('text/html');
});

test('assetlinks.json lists each configured fingerprint', async () => {
  const { body } = await server.guest.get('/.well-known/assetlinks.json');

  expect(body.flatMap(({ target }) => target.sha256_cert_fingerprints)).toEqual(
    ['AA:BB', 'CC:DD'],
  );
});

test('apple-app-site-association gives share links to the configured app', async () => {
  const { body } = await server.guest.get(
    '/.well-known/apple-app-site-association',
  );

  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.uk.rehang.app'], components: [{ '/': '/share/*' }] },
  ]);
});
