import type { Ref } from 'react';
import type { ViewInstance } from 'react-native';

/** A phone has no tab title and no tab order. */
export function useBrowserPage(_title: string): Ref<ViewInstance> {
  return null;
}
