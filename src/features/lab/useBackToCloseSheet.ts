import { useFocusEffect } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { setDrawerOpen, useLabStore } from '../../state/labStore';
import { setInstrumentsOpen, useInstrumentStore } from '../instruments/instrumentStore';

/** Returns whether a sheet was open. */
function closeTopSheet(): boolean {
  if (useLabStore.getState().isDrawerOpen) setDrawerOpen(false);
  else if (useInstrumentStore.getState().isOpen) setInstrumentsOpen(false);
  else return false;
  return true;
}

function subscribeToBack(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', closeTopSheet);
  return () => subscription.remove();
}

/** Android's Back closes the drawer or the instruments first. Leaving the Lab would discard the water and readings. */
export function useBackToCloseSheet(): void {
  useFocusEffect(subscribeToBack);
}
