import { extname } from 'node:path';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { App } from '../../module.ts';
import { MediaParamsSchema, SignatureQuerySchema } from './schemas.ts';
import { hasValidSignature, isPublicKey } from './urls.ts';

const CONTENT_TYPES: Record<string, string> = {
  '.webp': 'image/webp',
  '.pdf': 'application/pdf',
};

export function registerDownloadRoutes(app: App, context: Context): void {
  app.get(
    '/media/:directory/:id/:fileName',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        operationId: 'downloadMedia',
        params: MediaParamsSchema,
        querystring: SignatureQuerySchema,
      },
    },
    async (request, reply) => {
      const { directory, id, fileName } = request.params;
      const key = `${directory}/${id}/${fileName}`;
      const isPublic = isPublicKey(key);
      const isAllowed =
        isPublic || hasValidSignature(context, key, request.query);
      const content = isAllowed && (await context.mediaStorage.readFile(key));

      if (!content) {
        throw createNotFoundError('file');
      }

      return reply
        .type(CONTENT_TYPES[extname(fileName)] ?? 'application/octet-stream')
        .header('cross-origin-resource-policy', 'cross-origin')
        .header(
          'cache-control',
          isPublic
            ? 'public, max-age=31536000, immutable'
            : 'private, max-age=900',
        )
        .send(content);
    },
  );
}
