import { useMemo } from 'react';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { createProjection, type Projection, type ViewRectangle } from '../../../model/projection';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { projectTerms, type TermArrow } from './arrowGeometry';
import { selectReading } from './probeSelectors';

const EMPTY_FRAME: ViewRectangle = { x: 0, y: 0, width: 0, height: 0 };

export function useFrame(): ViewRectangle {
  return useControl(({ frames }) => frames[0] ?? EMPTY_FRAME);
}

export function useProjection(): Projection {
  const camera = useControl((controls) => controls.camera);
  const frame = useFrame();
  return useMemo(() => createProjection(camera, frame), [camera, frame]);
}

/** Empty when `probe` has no reading. */
export function useProbeArrows(probe: Probe): readonly TermArrow[] {
  const projection = useProjection();
  const reading = useReadout((readouts) => selectReading(readouts, probe.id));
  return reading ? projectTerms(reading, probe.position, projection) : [];
}
