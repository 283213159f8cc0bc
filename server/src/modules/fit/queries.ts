import {
  type Database,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../database/query.ts';
import type { FitProfile } from './schemas.ts';

const EMPTY_FIT_PROFILE: FitProfile = {
  sizePreferences: { clothing: [], shoes: [] },
  referenceMeasurements: { top: null, trousers: null },
};

export async function selectFitProfile(
  database: Database,
  userId: string,
): Promise<FitProfile> {
  const profile = await queryOptionalRow<FitProfile>(
    database,
    sql`
      SELECT size_preferences, reference_measurements
      FROM fit_profiles
      WHERE user_id = ${userId}
    `,
  );

  return profile ?? EMPTY_FIT_PROFILE;
}

export function upsertFitProfile(
  database: Database,
  userId: string,
  { sizePreferences, referenceMeasurements }: FitProfile,
): Promise<FitProfile> {
  return queryRow(
    database,
    sql`
      INSERT INTO fit_profiles (user_id, size_preferences, reference_measurements)
      VALUES (${userId}, ${JSON.stringify(sizePreferences)}, ${JSON.stringify(referenceMeasurements)})
      ON CONFLICT (user_id) DO UPDATE
      SET size_preferences = excluded.size_preferences,
        reference_measurements = excluded.reference_measurements
      RETURNING size_preferences, reference_measurements
    `,
  );
}
