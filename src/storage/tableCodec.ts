import { type, type ArkErrors } from 'arktype';
import type { CompiledQuery } from 'kysely';
import type { Database, Tables } from './tables';

/** Converts between the rows of one table and the values that the app indexes by the table's primary key. */
export interface TableCodec<Value> {
  readonly table: keyof Tables;
  readonly keyColumn: 'id' | 'lesson_id' | 'key';
  parseRow(row: unknown): Value | ArkErrors;
  formatRow(key: string, value: Value): Tables[keyof Tables];
}

type ValuesByKey<Value> = Readonly<Record<string, Value>>;

/** An invalid row is logged and omitted. It stays in the table, where a later release may be able to read it. */
export async function readTable<Value>(database: Database, codec: TableCodec<Value>): Promise<ValuesByKey<Value>> {
  const values: Record<string, Value> = {};
  for (const row of await database.selectFrom(codec.table).selectAll().execute()) {
    const key = row[codec.keyColumn];
    const value = codec.parseRow(row);
    if (value instanceof type.errors) console.warn(`Skipped corrupt ${codec.table} row ${key}: ${value.summary}`);
    else values[key] = value;
  }
  return values;
}

/** Compares values by identity, which immer preserves for unchanged entries. */
export function compileChanges<Value>(
  database: Database,
  codec: TableCodec<Value>,
  previous: ValuesByKey<Value>,
  next: ValuesByKey<Value>,
): CompiledQuery[] {
  if (previous === next) return [];
  const deletions = Object.keys(previous)
    .filter((key) => !(key in next))
    .map((key) => database.deleteFrom(codec.table).where(codec.keyColumn, '=', key).compile());
  const replacements = Object.entries(next)
    .filter(([key, value]) => previous[key] !== value)
    .map(([key, value]) => database.replaceInto(codec.table).values(codec.formatRow(key, value)).compile());
  return [...deletions, ...replacements];
}
