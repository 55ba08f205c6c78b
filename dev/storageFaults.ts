import { DEFAULT_SIM_PARAMS } from '../src/model/simParams';
import type { OpenDatabase, SqliteConnection } from '../src/storage/dialect';
import { createSqliteStorage } from '../src/storage/sqliteStorage';

const CORRUPT_ROW_STATEMENTS = [
  `insert or replace into saved_setups values ('corrupt', 'Corrupt', '{"scene":', 0, 0, 1, '', '')`,
  `insert or replace into lesson_progress values ('swirl', 'inProgress', 9, null, null, null)`,
  `insert or replace into settings values ('haptics', '"sometimes"')`,
];

const MANY_SETUPS_STATEMENT = `
  with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 5000)
  insert or ignore into saved_setups
  select printf('00000000-0000-4000-8000-%012d', n), 'Setup ' || n, '${JSON.stringify(DEFAULT_SIM_PARAMS)}',
    0.5, 0.4, 1, timestamp, timestamp
  from (select n, strftime('%Y-%m-%dT%H:%M:%fZ', '2026-01-01', n || ' hours') as timestamp from numbers)`;

/** Runs `statements` on the migrated database before the app reads it. */
function seedDatabase(openDatabase: OpenDatabase, statements: readonly string[]): OpenDatabase {
  return async () => {
    const connection = await openDatabase();
    await createSqliteStorage(() => Promise.resolve(connection)).loadData();
    for (const statement of statements) await connection.getAllAsync(statement, []);
    return connection;
  };
}

function failFirstWrite(openDatabase: OpenDatabase): OpenDatabase {
  let hasFailed = false;
  return async (): Promise<SqliteConnection> => {
    const connection = await openDatabase();
    return {
      getAllAsync: (sql, parameters) => {
        if (hasFailed || !sql.startsWith('replace into')) return connection.getAllAsync(sql, parameters);
        hasFailed = true;
        return Promise.reject(new Error('database or disk is full'));
      },
    };
  };
}

/** Wraps the real database in the fault that the `storage` query parameter names. */
export function injectStorageFault(fault: string | null, openDatabase: OpenDatabase): OpenDatabase {
  switch (fault) {
    case null:
      return openDatabase;
    case 'refused':
      return () => Promise.reject(new Error('storage access was denied'));
    case 'full':
      return failFirstWrite(openDatabase);
    case 'corrupt':
      return seedDatabase(openDatabase, CORRUPT_ROW_STATEMENTS);
    case 'newer':
      return seedDatabase(openDatabase, ['pragma user_version = 999']);
    case 'large':
      return seedDatabase(openDatabase, [MANY_SETUPS_STATEMENT]);
    default:
      throw new Error(`storage must be refused, full, corrupt, newer or large, received ${fault}`);
  }
}
