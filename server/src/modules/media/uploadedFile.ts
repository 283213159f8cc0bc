import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/errors.ts';

const MAX_PHOTO_MEGABYTES = 20;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
/** Allows for the multipart boundaries and part headers. */
const MAX_CONTENT_LENGTH = MAX_PHOTO_BYTES + 16 * 1024;

function createTooLargeError(): ApiError {
  const message = `That photo is too big. The limit is ${MAX_PHOTO_MEGABYTES} MB.`;
  return new ApiError(413, 'photo_too_large', message);
}

function createMissingError(): ApiError {
  return new ApiError(400, 'photo_missing', "We didn't receive a photo.");
}

async function receiveFile(
  request: FastifyRequest,
  path: string,
): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_CONTENT_LENGTH) {
    throw createTooLargeError();
  }

  // The parser would wait for ever on a request that was aborted before this call.
  if (request.raw.destroyed) {
    throw createMissingError();
  }

  // The parser rejects only for a body that is malformed or ends early.
  const part = await request.file().catch(() => undefined);

  if (!part) {
    throw createMissingError();
  }

  const output = createWriteStream(path, { flags: 'wx', mode: 0o600 });

  await pipeline(part.file, output).catch((error: NodeJS.ErrnoException) => {
    const isDiskError = error.syscall === 'open' || error.syscall === 'write';
    throw isDiskError ? error : createMissingError();
  });

  if (part.file.truncated) {
    throw createTooLargeError();
  }

  if (output.bytesWritten === 0) {
    throw createMissingError();
  }
}

/** Streams the upload to a temporary file, so a slow or queued upload holds no memory. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  processFile: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `rehang-upload-${randomUUID()}`);

  try {
    await receiveFile(request, path);
    return await processFile(path);
  } finally {
    await rm(path, { force: true });
  }
}
