import {
  type Database,
  executeStatement,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { PhotoPurpose, StoredPhoto } from './schemas.ts';

export interface PhotoRow extends StoredPhoto {
  ownerId: string;
  purpose: PhotoPurpose;
}

export async function insertPhoto(
  database: Database,
  photo: PhotoRow,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO photos (id, owner_id, purpose, blurhash, created_at)
      VALUES (${photo.id}, ${photo.ownerId}, ${photo.purpose}, ${photo.blurhash}, ${now})
    `,
  );
}

export function markPhotosAttached(
  database: Database,
  ownerId: string,
  purpose: PhotoPurpose,
  photoIds: string[],
): Promise<StoredPhoto[]> {
  return queryRows(
    database,
    sql`
      UPDATE photos
      SET is_attached = true
      WHERE id = ANY(${photoIds}) AND owner_id = ${ownerId} AND purpose = ${purpose}
      RETURNING id, blurhash
    `,
  );
}

export function deleteUnattachedPhotos(
  database: Database,
  createdBefore: Date,
): Promise<Pick<PhotoRow, 'id' | 'purpose'>[]> {
  return queryRows(
    database,
    sql`
      DELETE FROM photos
      WHERE id IN (
        SELECT id
        FROM photos
        WHERE NOT is_attached AND created_at < ${createdBefore}
        LIMIT 100
        FOR UPDATE SKIP LOCKED
      )
      RETURNING id, purpose
    `,
  );
}
