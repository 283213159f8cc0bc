import { type Database, executeStatement, sql } from '../../database/query.ts';

export interface ModeratorFlag {
  /** Stable snake_case, such as `refund_failed`. */
  type: string;
  subjectType: 'order' | 'user';
  subjectId: string;
  /** Shown to moderators. It holds no username or address, since those must be erasable. */
  description: string;
}

/** Idempotent: a subject is flagged once for each `type`. */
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
      ON CONFLICT DO NOTHING
    `,
  );
}
