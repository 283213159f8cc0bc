import { type Database, executeStatement, sql } from '../../database/query.ts';

export interface ModeratorFlag {
  /** Stable snake_case, such as `refund_failed`. */
  type: string;
  subjectType: 'order' | 'user';
  subjectId: string;
  /** Shown to moderators. It holds no username or address, since those must be erasable. */
  description: string;
}

/** Idempotent: a subject has one flag of each `type`, which only a new `description` reopens. */
export async function flagForModerators(
  database: Database,
  { type, subjectType, subjectId, description }: ModeratorFlag,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO moderator_flags (type, subject_type, subject_id, description, created_at)
      VALUES (${type}, ${subjectType}, ${subjectId}, ${description}, ${now})
      ON CONFLICT (type, subject_type, subject_id) DO UPDATE
      SET description = excluded.description, resolved_at = NULL
      WHERE moderator_flags.description <> excluded.description
    `,
  );
}
