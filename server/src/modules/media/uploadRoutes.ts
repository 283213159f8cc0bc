import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { UploadQuerySchema } from './schemas.ts';
import { uploadPhoto } from './service.ts';

const MAX_PHOTO_MEGABYTES = 20;

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  // The parser rejects only for a body that is malformed or ends early.
  const file = await request.file().catch(() => undefined);
  const content = await file?.toBuffer().catch(() => undefined);

  if (file?.file.truncated) {
    const message = `That photo is too big. The limit is ${MAX_PHOTO_MEGABYTES} MB.`;
    throw new ApiError(413, 'photo_too_large', message);
  }

  if (!content?.length) {
    throw new ApiError(400, 'photo_missing', "We didn't receive a photo.");
  }

  return content;
}

export function registerUploadRoutes(app: App, context: Context): void {
  app.register(multipart, {
    limits: {
      files: 1,
      fields: 0,
      fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
    },
  });

  app.post(
    '/media',
    {
      schema: {
        operationId: 'uploadPhoto',
        description:
          'Takes a multipart body with a JPEG, PNG or WebP in `file`.',
        querystring: UploadQuerySchema,
        response: { 201: Type.Object({ url: Type.String() }) },
      },
    },
    async (request, reply) => {
      const { purpose = 'listing' } = request.query;
      const content = await readUploadedFile(request);
      const photo = await uploadPhoto(
        context,
        getUserId(request),
        purpose,
        content,
      );

      return reply.code(201).send({ url: photo.detailUrl });
    },
  );
}
