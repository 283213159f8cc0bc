import type { Context } from '../../context.ts';
import { queryRows } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { countAttempt } from '../auth/attemptLimits.ts';
import type { SignatureQuery } from '../media/schemas.ts';
import { createMediaUrl, hasValidSignature } from '../media/urls.ts';
import { getAccount } from '../users/service.ts';
import { buildSectionQueries, selectOwnPhotos } from './queries.ts';
import type { ExportLink } from './schemas.ts';

export const EXPORT_FILE_NAME = 'rehang-data.json';

const MAX_DOWNLOADS = 10;

export function getExportKey(userId: string): string {
  return `export/${userId}/${EXPORT_FILE_NAME}`;
}

export function createExportLink(context: Context, userId: string): ExportLink {
  return {
    url: createMediaUrl(context, getExportKey(userId)),
    fileName: EXPORT_FILE_NAME,
  };
}

/** Builds the file for each download, so that no copy is stored. */
export async function renderExport(
  context: Context,
  userId: string,
  signature: SignatureQuery,
): Promise<string> {
  if (!hasValidSignature(context, getExportKey(userId), signature)) {
    throw createNotFoundError('file');
  }

  await countAttempt(context, `export:${userId}`, MAX_DOWNLOADS);

  const photos = await selectOwnPhotos(context.pool, userId);
  const sections: Record<string, unknown> = {
    exportedAt: context.clock.now(),
    account: await getAccount(context, userId),
    photos: photos.map(photo => ({
      ...photo,
      url: createMediaUrl(context, `${photo.purpose}/${photo.id}/zoom.webp`),
    })),
  };

  for (const [name, query] of Object.entries(buildSectionQueries(userId))) {
    sections[name] = await queryRows(context.pool, query);
  }

  return JSON.stringify(sections, null, 2);
}
