import type { OpenDatabase, SqliteConnection } from '../src/storage/dialect';
import { createSqliteStorage } from '../src/storage/sqliteStorage';

const CORRUPT_ROW_STATEMENTS = [
  `insert or replace into saved_setups values ('corrupt', 'Corrupt', '{"scene":', 0, 0, 1, '', '')`,
  `insert or replace into lesson_progress values ('swirl', 'inProgress', 9, null, null, null)`,
  `insert or replace into settings values ('haptics', '"sometimes"')`,
];

/** Copies one existing setup until the table has 5,000 rows. */
const REPLICATE_SETUP_STATEMENT = `
  with recursive copies(n) as (select 1 union all select n + 1 from copies where n < 4999)
  insert or ignore into saved_setups
  select printf('00000000-0000-4000-8000-%012d', n), 'Setup ' || n, params_json,
    camera_yaw, camera_pitch, camera_zoom, created_at, updated_at
  from copies, (select * from saved_setups limit 1)`;

/** Runs `statements` on the migrated database before the app reads it. */
function seedDatabase(openDatabase: OpenDatabase, statements: readonly string[]): OpenDatabase {
  return async () => {
    const connection = await openDatabase();
    await createSqliteStorage(() => Promise.resolve(connection)).loadData();
    for (const statement of statements) await connection.getAllAsync(statement, []);
    return connection;
  };
}

function failFirstSetupWrite(openDatabase: OpenDatabase): OpenDatabase {
  let hasFailed = false;
  return async (): Promise<SqliteConnection> => {
    const connection = await openDatabase();
    return {
      getAllAsync: (sql, parameters) => {
        if (hasFailed || !sql.includes('into "saved_setups"')) return connection.getAllAsync(sql, parameters);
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
      return failFirstSetupWrite(openDatabase);
    case 'corrupt':
      return seedDatabase(openDatabase, CORRUPT_ROW_STATEMENTS);
    case 'newer':
      return seedDatabase(openDatabase, ['pragma user_version = 999']);
    case 'large':
      return seedDatabase(openDatabase, [REPLICATE_SETUP_STATEMENT]);
    default:
      throw new Error(`storage must be refused, full, corrupt, newer or large, received ${fault}`);
  }
}
