import { useMemo } from 'react';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { createProjection, type Projection, type ViewRectangle } from '../../../model/projection';
import { useControl } from '../../simulation/controllerContext';
import { memoizeByMeasurement, type MeasurementSelector } from '../memoizeByMeasurement';
import { projectTerms, type TermArrow } from './arrowGeometry';
import { selectReading } from './probeSelectors';

const EMPTY_FRAME: ViewRectangle = { x: 0, y: 0, width: 0, height: 0 };
const NO_ARROWS: readonly TermArrow[] = [];

export type ArrowSelector = MeasurementSelector<readonly TermArrow[]>;

export function useFrame(): ViewRectangle {
  return useControl(({ frames }) => frames[0] ?? EMPTY_FRAME);
}

export function useProjection(): Projection {
  const camera = useControl((controls) => controls.camera);
  const frame = useFrame();
  return useMemo(() => createProjection(camera, frame), [camera, frame]);
}

/** Selects the arrows of `probe`, which are empty when it has no reading. */
export function useArrowSelector({ id, position }: Probe): ArrowSelector {
  const projection = useProjection();
  return useMemo(
    () =>
      memoizeByMeasurement((readouts) => {
        const reading = selectReading(readouts, id);
        return reading ? projectTerms(reading, position, projection) : NO_ARROWS;
      }),
    [id, position, projection],
  );
}
