import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../storage/dialect';

export function openDatabase(): Promise<SqliteConnection> {
  return openDatabaseAsync('fluid-lab.db');
}
