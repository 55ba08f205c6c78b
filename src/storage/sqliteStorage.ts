import { Kysely, type CompiledQuery } from 'kysely';
import type { StorageService, UserData } from '../services/storage';
import { createDialect, type OpenDatabase } from './dialect';
import { migrateDatabase } from './migrations';
import { PROGRESS_CODEC } from './progressCodec';
import { SETTING_CODEC } from './settingCodec';
import { SETUP_CODEC } from './setupCodec';
import { compileChanges, readTable } from './tableCodec';
import type { Database, Tables } from './tables';

async function executeAtomically(database: Database, queries: readonly CompiledQuery[]): Promise<void> {
  async function executeQueries(executor: Database): Promise<void> {
    for (const query of queries) await executor.executeQuery(query);
  }
  // One statement is atomic by itself, and commits in a fifth of the round trips, each of which can wait for a frame.
  await (queries.length > 1 ? database.transaction().execute(executeQueries) : executeQueries(database));
}

export function createSqliteStorage(openDatabase: OpenDatabase): StorageService {
  let database: Database | undefined;
  let isMigrated = false;
  return {
    async loadData(): Promise<UserData> {
      database ??= new Kysely<Tables>({ dialect: createDialect(await openDatabase()) });
      await migrateDatabase(database);
      isMigrated = true;
      return {
        settings: await readTable(database, SETTING_CODEC),
        progress: await readTable(database, PROGRESS_CODEC),
        setups: await readTable(database, SETUP_CODEC),
      };
    },
    async saveChanges(previous: UserData, next: UserData): Promise<void> {
      if (!database || !isMigrated) throw new Error('saveChanges requires a successful loadData');
      await executeAtomically(database, [
        ...compileChanges(database, SETTING_CODEC, previous.settings, next.settings),
        ...compileChanges(database, PROGRESS_CODEC, previous.progress, next.progress),
        ...compileChanges(database, SETUP_CODEC, previous.setups, next.setups),
      ]);
    },
  };
}
