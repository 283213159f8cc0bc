import { pressButton } from '../support/actions';
import {
  createShow,
  expectPlaybackToAdvance,
  getReconnectingNotice,
  startShow,
} from '../support/shows';
import { expect, listReadyPaths, startBroadcast, test } from './fixtures';

async function openShow({ createMember, openApp }) {
  const host = await createMember('maya_k');
  const show = await createShow(host);
  const hostPage = await openApp(host, `/shows/${show.id}`);
  await startBroadcast(hostPage, show.id);
  const viewerPage = await openApp(
    await createMember('jo_22'),
    `/shows/${show.id}`,
  );

  return { host, show, hostPage, viewerPage };
}

/** Posts a real offer from `page`, and returns the response's status. */
function postOffer(page, url: string, streamKey: string) {
  return page.evaluate(
    async ({ url, streamKey }) => {
      const connection = new RTCPeerConnection();
      connection.addTransceiver('video', { direction: 'sendonly' });
      await connection.setLocalDescription();
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${streamKey}`,
          'Content-Type': 'application/sdp',
        },
        body: connection.localDescription.sdp,
      });
      connection.close();

      return response.status;
    },
    { url, streamKey },
  );
}

async function createIngest(host) {
  const show = await startShow(host);
  return host.get(`/shows/${show.id}/ingest`);
}

test("the host's camera plays in a second browser, which never receives the stream key", async ({
  createMember,
  openApp,
}) => {
  const { host, show, viewerPage } = await openShow({ createMember, openApp });
  const { streamKey } = await host.get(`/shows/${show.id}/ingest`);
  const receivedTexts = [];
  viewerPage.on('requestfinished', async request => {
    const response = await request.response();
    // A body is gone once the player has aborted its request.
    receivedTexts.push(response.url(), await response.text().catch(() => ''));
  });
  viewerPage.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => receivedTexts.push(payload)),
  );

  await viewerPage.reload();

  await expectPlaybackToAdvance(viewerPage);
  expect(receivedTexts.join()).toContain('#EXTM3U');
  expect(receivedTexts.join()).not.toContain(streamKey);
});

test('the viewer resumes when the host returns after a drop', async ({
  createMember,
  openApp,
}) => {
  const { hostPage, viewerPage } = await openShow({ createMember, openApp });
  await expectPlaybackToAdvance(viewerPage);

  await hostPage.reload();
  await expect(getReconnectingNotice(viewerPage)).toBeVisible();
  await pressButton(hostPage, 'Resume broadcast');

  await expectPlaybackToAdvance(viewerPage);
});

test('ending a show cuts a publisher that keeps sending', async ({
  createMember,
  openApp,
}) => {
  const host = await createMember('maya_k');
  const show = await createShow(host);
  const hostPage = await openApp(host, `/shows/${show.id}`);
  await startBroadcast(hostPage, show.id);
  // The host's app never learns that the show has ended.
  await hostPage.route(`**/shows/${show.id}`, route => route.abort());

  await host.post(`/shows/${show.id}/end`);

  await expect.poll(listReadyPaths).not.toContain(`ingest/${show.id}`);
  await expect(getReconnectingNotice(hostPage)).toBeVisible();
});

test("MediaMTX accepts only the show's own stream key", async ({
  createMember,
  openApp,
}) => {
  const { url, streamKey } = await createIngest(await createMember('maya_k'));
  const otherIngest = await createIngest(await createMember('tomas'));
  const page = await openApp();

  expect(await postOffer(page, url, 'wrong')).toBe(401);
  expect(await postOffer(page, url, otherIngest.streamKey)).toBe(401);
  expect(await postOffer(page, url, streamKey)).toBe(201);
});
