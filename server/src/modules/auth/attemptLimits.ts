import { hash } from 'node:crypto';
import { addMinutes, formatDistanceStrict } from 'date-fns';
import type { Context } from '../../context.ts';
import { executeStatement, queryRow, sql } from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';

const WINDOW_MINUTES = 15;

/** A key can contain an email or IP address, so only its hash is stored. */
function hashKey(key: string): Buffer {
  return hash('sha256', key, 'buffer');
}

/** Refuses attempts past `maxAttempts` in 15 minutes, across all server processes. */
export async function countAttempt(
  context: Context,
  key: string,
  maxAttempts: number,
): Promise<void> {
  const now = context.clock.now();
  const counter = await queryRow<{ attemptCount: number; expiresAt: Date }>(
    context.pool,
    sql`
      INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
      VALUES (${hashKey(key)}, 1, ${addMinutes(now, WINDOW_MINUTES)})
      ON CONFLICT (key_hash) DO UPDATE SET
        attempt_count = CASE WHEN counter.expires_at > ${now} THEN counter.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > ${now} THEN counter.expires_at ELSE excluded.expires_at END
      RETURNING attempt_count, expires_at
    `,
  );

  if (counter.attemptCount > maxAttempts) {
    const delay = formatDistanceStrict(counter.expiresAt, now, {
      roundingMethod: 'ceil',
    });
    throw new ApiError(
      429,
      'too_many_attempts',
      `Too many attempts. Try again in ${delay}.`,
    );
  }
}

export function countAddressAttempt(
  context: Context,
  ipAddress: string,
): Promise<void> {
  return countAttempt(
    context,
    `address:${ipAddress}`,
    context.config.AUTH_ATTEMPTS_PER_ADDRESS,
  );
}

export async function resetAttempts(
  context: Context,
  key: string,
): Promise<void> {
  await executeStatement(
    context.pool,
    sql`DELETE FROM attempt_counters WHERE key_hash = ${hashKey(key)}`,
  );
}

export async function deleteExpiredAttemptCounters(
  context: Context,
): Promise<void> {
  await executeStatement(
    context.pool,
    sql`DELETE FROM attempt_counters WHERE expires_at <= ${context.clock.now()}`,
  );
}
