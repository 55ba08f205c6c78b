import { useEffect, useMemo, useState } from 'react';
import { TANK_CENTER } from '../../../model/physics';
import { useControl, useController, useReadout } from '../../simulation/controllerContext';
import { useInstrumentStore } from '../instrumentStore';
import { connectProfile, type ProfileLine } from '../recording/connectProfile';
import type { Sample } from '../recording/sample';

/** Passes through the selected probe, or through the tank's centre when there is none. */
export function useProfileLine(): ProfileLine {
  const axis = useInstrumentStore((state) => state.profileAxis);
  const probe = useControl(({ probes, selectedProbeId }) => probes.find(({ id }) => id === selectedProbeId));
  return useMemo(() => ({ axis, position: probe?.position ?? TANK_CENTER }), [axis, probe]);
}

/** Measures `line` while the caller is mounted. A line that only moves keeps its previous profile until the next. */
export function useProfile(line: ProfileLine): Sample | null {
  const controller = useController();
  const gridSize = useReadout((readouts) => readouts.gridSize);
  const [result, setResult] = useState<{ line: ProfileLine; profile: Sample } | null>(null);
  useEffect(() => {
    if (gridSize) return connectProfile(controller, line, gridSize, (profile) => setResult({ line, profile }));
  }, [controller, line, gridSize]);
  return gridSize && result?.line.axis === line.axis ? result.profile : null;
}
