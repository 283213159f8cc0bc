import { expect, test } from 'vitest';
import {
  createUploadLimiter,
  MAX_UPLOADS,
  MAX_UPLOADS_PER_USER,
} from '../../../src/modules/media/uploadLimiter.ts';

const finishUpload = async () => 'uploaded';

function createBusyLimiter(userIds: string[]) {
  const limitUpload = createUploadLimiter();
  userIds.forEach(userId => limitUpload(userId, () => new Promise(() => {})));
  return limitUpload;
}

test('a full queue refuses another upload', async () => {
  const limitUpload = createBusyLimiter(
    Array.from({ length: MAX_UPLOADS }, (_, index) => `other${index}`),
  );

  await expect(limitUpload('1', finishUpload)).rejects.toMatchObject({
    code: 'upload_queue_full',
  });
});

test('a user at their limit is refused', async () => {
  const limitUpload = createBusyLimiter(Array(MAX_UPLOADS_PER_USER).fill('1'));

  await expect(limitUpload('1', finishUpload)).rejects.toMatchObject({
    code: 'too_many_uploads',
  });
});

test('a user at their limit does not exclude another', async () => {
  const limitUpload = createBusyLimiter(Array(MAX_UPLOADS_PER_USER).fill('1'));

  expect(await limitUpload('2', finishUpload)).toBe('uploaded');
});

test('a failed upload leaves the queue', async () => {
  const limitUpload = createBusyLimiter(
    Array(MAX_UPLOADS_PER_USER - 1).fill('1'),
  );
  await expect(
    limitUpload('1', () => Promise.reject(new Error('unreadable'))),
  ).rejects.toThrow('unreadable');

  expect(await limitUpload('1', finishUpload)).toBe('uploaded');
});
