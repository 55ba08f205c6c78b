import type { AppSettings } from '../model/appSettings';
import type { LessonId } from '../model/lessonId';
import type { LessonProgress } from '../model/lessonProgress';
import type { SavedSetup } from '../model/savedSetup';

/** One record per table, indexed by primary key. */
export interface UserData {
  /** Only the settings that were assigned. */
  readonly settings: Partial<AppSettings>;
  readonly setups: Readonly<Record<string, SavedSetup>>;
  readonly progress: Readonly<Partial<Record<LessonId, LessonProgress>>>;
}

export const EMPTY_USER_DATA: UserData = { settings: {}, setups: {}, progress: {} };

export interface StorageService {
  /** Opens the database and returns its valid rows. May be called again after a rejection. */
  loadData(): Promise<UserData>;
  /** Writes the entries that differ between the two snapshots, in one transaction. Requires a successful `loadData`. */
  saveChanges(previous: UserData, next: UserData): Promise<void>;
}

/** The database was written by a later release, and is neither read nor modified. */
export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`database user_version must be at most ${supportedVersion}, received ${version}`);
  }
}
