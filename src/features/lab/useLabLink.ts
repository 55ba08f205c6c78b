import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { translate } from '../../i18n';
import { parseLabLink, type LinkQuery } from '../../model/labLink';
import { DEFAULT_SIM_PARAMS } from '../../model/simParams';
import { loadPreset } from '../../state/labStore';
import { showToast } from '../../ui';
import { getSceneChanges } from './sceneStartup';

/** Loads the route's query parameters, at mount and whenever their values change. */
export function useLabLink(): void {
  // The router returns a new object on each render.
  const serializedQuery = JSON.stringify(useLocalSearchParams());
  useEffect(() => {
    const link = parseLabLink(JSON.parse(serializedQuery) as LinkQuery);
    if (!link) return;
    const { params, camera, invalidKeys } = link;
    loadPreset({
      params: { ...getSceneChanges(DEFAULT_SIM_PARAMS, params.scene ?? DEFAULT_SIM_PARAMS.scene), ...params },
      camera,
    });
    if (invalidKeys.length === 0) return;
    showToast(translate('lab.invalidLink', { count: invalidKeys.length, keys: invalidKeys.join(', ') }), {
      kind: 'error',
    });
  }, [serializedQuery]);
}
