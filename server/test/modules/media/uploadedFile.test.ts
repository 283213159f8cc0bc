import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

/** Sends the first bytes of an upload, and leaves the request open. */
async function beginUpload(contentLength: number) {
  const { token } = await createUser(server);
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': contentLength,
    },
  });
  // Destroying an unanswered request emits an error.
  upload.on('error', () => {});
  onTestFinished(() => upload.destroy());
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nfirst bytes',
  );

  return upload;
}

test('a declared length over the limit is refused before the body arrives', async () => {
  const [response] = await once(await beginUpload(500e6), 'response');

  expect(response.statusCode).toBe(413);
});

test('an aborted upload leaves no temporary file', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'rehang-uploads-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(directory, { recursive: true });
  });
  const upload = await beginUpload(1e6);
  await expect.poll(() => readdir(directory)).toHaveLength(1);

  upload.destroy();

  await expect.poll(() => readdir(directory)).toEqual([]);
});
