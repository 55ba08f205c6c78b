import { sql } from 'kysely';
import { NewerDatabaseError } from '../services/storage';
import type { Database } from './tables';

/**
 * Entry n holds the statements that take `user_version` from n to n + 1. Append only: a released entry never changes.
 * kysely's own migrator contains a dynamic import, which Hermes cannot compile.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table saved_setups (
      id text primary key not null,
      name text not null,
      params_json text not null,
      camera_yaw real not null,
      camera_pitch real not null,
      camera_zoom real not null,
      created_at text not null,
      updated_at text not null
    )`,
    `create table lesson_progress (
      lesson_id text primary key not null,
      state text not null,
      step integer not null,
      prediction_choice integer,
      prediction_correct integer,
      completed_at text
    )`,
    `create table settings (key text primary key not null, value_json text not null)`,
  ],
];

/** Applies the missing migrations in one transaction, so that an interrupted upgrade leaves the previous version. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version, MIGRATIONS.length);
  if (version === MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `pragma user_version = ${MIGRATIONS.length}`];
  await database.transaction().execute(async (transaction) => {
    for (const statement of statements) await sql.raw(statement).execute(transaction);
  });
}
