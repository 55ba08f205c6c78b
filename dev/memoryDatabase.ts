import { DatabaseSync } from 'node:sqlite';
import type { OpenDatabase, SqliteConnection } from '../src/storage/dialect';

/** Node's SQLite behind expo-sqlite's interface, for unit tests. `sqlite` gives direct access to the same rows. */
export function createMemoryDatabase(): { readonly sqlite: DatabaseSync; readonly openDatabase: OpenDatabase } {
  const sqlite = new DatabaseSync(':memory:');
  const connection: SqliteConnection = {
    getAllAsync: (sql, parameters) => Promise.resolve().then(() => sqlite.prepare(sql).all(...parameters) as never[]),
  };
  return { sqlite, openDatabase: () => Promise.resolve(connection) };
}
