import multipart from '@fastify/multipart';
import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { UploadQuerySchema } from './schemas.ts';
import { uploadPhoto } from './service.ts';
import { MAX_PHOTO_BYTES, withUploadedFile } from './uploadedFile.ts';
import { createUploadLimiter } from './uploadLimiter.ts';

export function registerUploadRoutes(app: App, context: Context): void {
  const limitUpload = createUploadLimiter();

  app.register(multipart, {
    limits: { files: 1, fields: 0, fileSize: MAX_PHOTO_BYTES },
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
      const userId = getUserId(request);
      const photo = await limitUpload(userId, () =>
        withUploadedFile(request, path =>
          uploadPhoto(context, userId, purpose, path),
        ),
      );

      return reply.code(201).send({ url: photo.detailUrl });
    },
  );
}
