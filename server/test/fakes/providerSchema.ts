import type { Pool } from 'pg';

/** The fakes keep their records in PostgreSQL, where they outlive a process and are shared by several. */
export async function createProviderSchema(pool: Pool): Promise<void> {
  // One query is one transaction. The lock serialises processes that start together.
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('fake_providers'));
    CREATE SCHEMA IF NOT EXISTS fake_providers;

    CREATE TABLE IF NOT EXISTS fake_providers.card_setups (
      reference text PRIMARY KEY,
      page_id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      user_id text NOT NULL,
      card jsonb,
      card_token text UNIQUE,
      authorization_status text
    );

    CREATE TABLE IF NOT EXISTS fake_providers.payments (
      reference text PRIMARY KEY,
      id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      user_id text NOT NULL,
      status text NOT NULL,
      amount_minor integer NOT NULL,
      refunded_minor integer NOT NULL DEFAULT 0,
      refund_statuses jsonb NOT NULL DEFAULT '{}'
    );

    CREATE TABLE IF NOT EXISTS fake_providers.onboarding_links (
      page_id text PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id text NOT NULL
    );

    CREATE TABLE IF NOT EXISTS fake_providers.payout_accounts (
      user_id text PRIMARY KEY,
      bank_last4 text NOT NULL
    );

    CREATE TABLE IF NOT EXISTS fake_providers.payouts (
      reference text PRIMARY KEY,
      user_id text NOT NULL,
      status text NOT NULL,
      amount_minor integer NOT NULL,
      arrives_at timestamptz NOT NULL
    );

    CREATE TABLE IF NOT EXISTS fake_providers.verifications (
      reference text PRIMARY KEY,
      page_id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      user_id text NOT NULL,
      status text NOT NULL DEFAULT 'pending'
    );

    CREATE SEQUENCE IF NOT EXISTS fake_providers.tracking_numbers START 48201937;

    CREATE TABLE IF NOT EXISTS fake_providers.shipments (
      reference text PRIMARY KEY,
      tracking_no text NOT NULL UNIQUE,
      description text NOT NULL,
      pdf bytea NOT NULL,
      is_voided boolean NOT NULL DEFAULT false,
      scanned_at timestamptz,
      delivered_at timestamptz
    );
  `);
}
