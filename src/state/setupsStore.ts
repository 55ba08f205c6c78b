import { castDraft } from 'immer';
import { useMemo } from 'react';
import type { SavedSetup, SetupContent } from '../model/savedSetup';
import { useServices } from '../services/services';
import { useUserData } from './userDataContext';

/** `name` is a result of `parseSetupName`. Each action resolves to false when the change is in memory only. */
export interface SetupActions {
  readonly saveSetup: (name: string, content: SetupContent) => Promise<boolean>;
  readonly renameSetup: (id: string, name: string) => Promise<boolean>;
  readonly deleteSetup: (id: string) => Promise<boolean>;
}

/** UTC ISO 8601 strings sort chronologically. */
function compareNewestFirst(a: SavedSetup, b: SavedSetup): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

export function useSavedSetups(): readonly SavedSetup[] {
  const setups = useUserData((state) => state.data.setups);
  return useMemo(() => Object.values(setups).sort(compareNewestFirst), [setups]);
}

export function useSetupCount(): number {
  return useUserData((state) => Object.keys(state.data.setups).length);
}

export function useSetupActions(): SetupActions {
  const { createUuid } = useServices();
  const updateData = useUserData((state) => state.updateData);
  return useMemo(
    () => ({
      saveSetup: (name, content) => {
        const timestamp = new Date().toISOString();
        const setup: SavedSetup = { ...content, id: createUuid(), name, createdAt: timestamp, updatedAt: timestamp };
        return updateData(({ setups }) => {
          setups[setup.id] = castDraft(setup);
        });
      },
      renameSetup: (id, name) => {
        const updatedAt = new Date().toISOString();
        return updateData(({ setups }) => {
          if (setups[id]) Object.assign(setups[id], { name, updatedAt });
        });
      },
      deleteSetup: (id) =>
        updateData(({ setups }) => {
          delete setups[id];
        }),
    }),
    [createUuid, updateData],
  );
}
