import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand';
import { EMPTY_USER_DATA, NewerDatabaseError, type StorageService, type UserData } from '../services/storage';

/** A load or write that takes longer is reported as failed. It continues, and its result is still applied. */
export const STORAGE_TIMEOUT_MS = 10_000;
/** After a reload, the previous page's SQLite worker can hold the file lock for a few more seconds. */
const LOAD_RETRY_DELAYS_MS = [500, 1000, 2000, 4000, 8000];

export type StorageStatus = 'loading' | 'ready' | 'unavailable' | 'newerVersion' | 'writeFailed';
export type UserDataRecipe = (draft: Draft<UserData>) => void;

export interface UserDataState {
  readonly data: UserData;
  readonly status: StorageStatus;
  /** True while a change that the user requested is in memory only. */
  readonly hasUnsavedChanges: boolean;
  /** Call once, at launch. */
  readonly loadData: () => Promise<void>;
  /**
   * Applies `recipe` in memory, then synchronizes. `recipe` must be pure: it is replayed on data that loads later.
   * `isSilent` omits `onWriteFailure`, for a change that the user did not request.
   */
  readonly updateData: (recipe: UserDataRecipe, options?: { readonly isSilent: boolean }) => Promise<boolean>;
  /** Loads the database if necessary and writes every unsaved change. Resolves to false on failure; never rejects. */
  readonly synchronizeData: () => Promise<boolean>;
}

export function createUserDataStore(storage: StorageService, onWriteFailure: () => void): StoreApi<UserDataState> {
  return createStore<UserDataState>((setState, getState) => {
    /** The content of the database; null until it has loaded. */
    let storedData: UserData | null = null;
    const earlyRecipes: UserDataRecipe[] = [];
    let queue: Promise<unknown> = Promise.resolve();

    async function transferData(): Promise<boolean> {
      try {
        if (!storedData) {
          storedData = await storage.loadData();
          setState({ data: earlyRecipes.splice(0).reduce((data, recipe) => produce(data, recipe), storedData) });
        }
        const { data } = getState();
        if (data !== storedData) await storage.saveChanges(storedData, data);
        storedData = data;
        setState((state) => ({ status: 'ready', hasUnsavedChanges: state.hasUnsavedChanges && state.data !== data }));
        return true;
      } catch (error) {
        reportFailure(error);
        return false;
      }
    }

    function reportFailure(error: unknown): void {
      console.warn('Storage synchronization failed:', error);
      const loadStatus = error instanceof NewerDatabaseError ? 'newerVersion' : 'unavailable';
      setState({ status: storedData ? 'writeFailed' : loadStatus });
    }

    function synchronizeData(): Promise<boolean> {
      return new Promise((resolve) => {
        const timer = setTimeout(() => {
          reportFailure(new Error(`storage did not respond within ${STORAGE_TIMEOUT_MS} ms`));
          resolve(false);
        }, STORAGE_TIMEOUT_MS);
        queue = queue.then(transferData).then((isStored) => {
          clearTimeout(timer);
          resolve(isStored);
        });
      });
    }

    async function loadData(): Promise<void> {
      await synchronizeData();
      for (const delay of LOAD_RETRY_DELAYS_MS) {
        if (getState().status !== 'unavailable') return;
        await new Promise((resolve) => setTimeout(resolve, delay));
        await synchronizeData();
      }
    }

    async function updateData(recipe: UserDataRecipe, { isSilent } = { isSilent: false }): Promise<boolean> {
      if (!storedData) earlyRecipes.push(recipe);
      setState((state) => ({
        data: produce(state.data, recipe),
        hasUnsavedChanges: state.hasUnsavedChanges || !isSilent,
      }));
      const isStored = await synchronizeData();
      if (!isStored && !isSilent) onWriteFailure();
      return isStored;
    }

    return {
      data: EMPTY_USER_DATA,
      status: 'loading',
      hasUnsavedChanges: false,
      loadData,
      updateData,
      synchronizeData,
    };
  });
}
