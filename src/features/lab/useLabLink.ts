import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { parseLabLink, type LinkQuery } from '../../model/labLink';
import { findLinkError } from '../../model/sharedLink';
import { loadPreset } from '../../state/labStore';
import { showToast } from '../../ui';
import { describeInvalidKeys, describeLinkError } from './linkText';
import { completeParams } from './sceneStartup';

/** Loads the route's query parameters, at mount and whenever their values change. */
export function useLabLink(): void {
  // The router returns a new object on each render.
  const serializedQuery = JSON.stringify(useLocalSearchParams());
  useEffect(() => {
    const query = JSON.parse(serializedQuery) as LinkQuery;
    const error = findLinkError(query);
    if (error) return showToast(describeLinkError(error), { kind: 'error' });
    const link = parseLabLink(query);
    if (!link) return;
    loadPreset({ params: completeParams(link.params), camera: link.camera });
    if (link.invalidKeys.length > 0) showToast(describeInvalidKeys(link.invalidKeys), { kind: 'error' });
  }, [serializedQuery]);
}
