import { readFile } from 'node:fs/promises';
import { Type } from 'typebox';
import { createNotFoundError } from '../../src/http/errors.ts';
import { IdParamsSchema, IdSchema } from '../../src/http/schemas.ts';
import type { App } from '../../src/module.ts';
import {
  createSamplePlaylist,
  SEGMENT_COUNT,
} from '../sampleStream/samplePlaylist.ts';
import type { SampleStreamProvider } from '../sampleStream/sampleStreamProvider.ts';

const config = { access: 'public' } as const;

export function registerSampleStreamRoutes(
  app: App,
  { interruptedShowIds }: SampleStreamProvider,
): void {
  function assertPublishing(showId: string): void {
    if (interruptedShowIds.has(showId)) {
      throw createNotFoundError('stream');
    }
  }

  app.get(
    '/dev/streams/:id/index.m3u8',
    { config, schema: { params: IdParamsSchema } },
    (request, reply) => {
      assertPublishing(request.params.id);

      // Playback runs in real time, so it ignores the dev clock's offset.
      return reply
        .type('application/vnd.apple.mpegurl')
        .header('cache-control', 'no-store')
        .send(createSamplePlaylist(Date.now()));
    },
  );

  app.get(
    '/dev/streams/:id/segments/:index.m2ts',
    {
      config,
      schema: {
        params: Type.Object({
          id: IdSchema,
          index: Type.Integer({ minimum: 0, exclusiveMaximum: SEGMENT_COUNT }),
        }),
      },
    },
    async ({ params }, reply) => {
      assertPublishing(params.id);
      const path = `../sampleStream/segments/${params.index}.m2ts`;

      return reply
        .type('video/mp2t')
        .send(await readFile(new URL(path, import.meta.url)));
    },
  );

  app.put(
    '/dev/streams/:id',
    {
      config,
      schema: {
        params: IdParamsSchema,
        body: Type.Object({ isInterrupted: Type.Boolean() }),
      },
    },
    ({ params, body }) => {
      if (body.isInterrupted) {
        interruptedShowIds.add(params.id);
      } else {
        interruptedShowIds.delete(params.id);
      }

      return body;
    },
  );
}
