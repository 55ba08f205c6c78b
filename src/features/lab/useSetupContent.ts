import type { SetupContent } from '../../model/savedSetup';
import { useLabStore } from '../../state/labStore';
import { useControl } from '../simulation/controllerContext';

/** The Lab's current parameters and camera. */
export function useSetupContent(): SetupContent {
  const params = useLabStore((state) => state.params);
  const { yaw, pitch, zoom } = useControl(({ camera }) => camera);
  return { params, cameraYaw: yaw, cameraPitch: pitch, cameraZoom: zoom };
}
