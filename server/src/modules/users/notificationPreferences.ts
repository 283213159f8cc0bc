import {
  type Database,
  executeStatement,
  queryRow,
  sql,
} from '../../database/query.ts';
import type {
  NotificationPreferences,
  NotificationPreferenceBody,
} from './schemas.ts';

const MUTED_TOPIC_COLUMNS = {
  push: sql`muted_push_topics`,
  email: sql`muted_email_topics`,
};

export function selectNotificationPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreferences> {
  return queryRow(
    database,
    sql`SELECT muted_push_topics, muted_email_topics FROM users WHERE id = ${userId}`,
  );
}

/** Changes one switch, so that requests for different switches cannot overwrite each other. */
export async function updateNotificationPreference(
  database: Database,
  userId: string,
  { channel, topic, isEnabled }: NotificationPreferenceBody,
): Promise<void> {
  const column = MUTED_TOPIC_COLUMNS[channel];
  const mutedTopics = isEnabled ? [] : [topic];

  await executeStatement(
    database,
    sql`
      UPDATE users
      SET ${column} = array_remove(${column}, ${topic}) || ${mutedTopics}::text[]
      WHERE id = ${userId}
    `,
  );
}
