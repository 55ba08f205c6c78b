import { router } from 'expo-router';
import { loadPreset, useLabStore, type LabPreset } from './labStore';

/** Starts `preset` in the Lab. Returns to an open Lab; otherwise pushes one, or replaces the calling screen with one. */
export function openLab(preset: LabPreset = { params: {} }, navigation: 'push' | 'replace' = 'push'): void {
  loadPreset(preset);
  if (useLabStore.getState().isOpen) router.dismissTo('/lab');
  else router[navigation]('/lab');
}
