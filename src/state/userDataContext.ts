import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { StorageStatus, UserDataState } from './userDataStore';

export const UserDataContext = createContext<StoreApi<UserDataState> | null>(null);

export function useUserData<Selection>(selector: (state: UserDataState) => Selection): Selection {
  const store = use(UserDataContext);
  if (!store) throw new Error('useUserData requires a UserDataContext provider');
  return useStore(store, selector);
}

/** While this is `loading`, settings, setups and progress hold defaults that stored rows may still replace. */
export function useStorageStatus(): StorageStatus {
  return useUserData((state) => state.status);
}
