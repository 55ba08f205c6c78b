import { TANK_CENTER } from '../../model/physics';
import { computeViewRay, projectPosition, type Projection } from '../../model/projection';
import type { Ray } from '../../model/ray';
import { projectOntoSlice } from '../../model/slice';
import type { Vec3 } from '../../model/vector';
import { MAX_PROBE_COUNT, type Feedback, type SimulationController, type SimulationControls } from './controllerTypes';
import { clampToTank, computeViewDistance, getProjection } from './input/viewGeometry';

export type ProbeActions = Pick<
  SimulationController,
  'setProbes' | 'addProbe' | 'moveProbe' | 'removeProbe' | 'selectProbe'
>;

/** Distance between automatically placed probes, in m. */
const PROBE_SPACING = 0.25;
/** Screen offsets (right, down) from the centre of mass in units of PROBE_SPACING, in order of preference. */
const CANDIDATE_OFFSETS = [0, 1, -1].flatMap((down) => [0, 1, -1].map((right) => ({ right, down })));

function createCandidateRays(projection: Projection, center: Vec3): Ray[] {
  const { x, y, depth } = projectPosition(projection, center);
  const spacing = (PROBE_SPACING * projection.focalLength) / depth;
  return CANDIDATE_OFFSETS.map(({ right, down }) =>
    computeViewRay(projection, { x: x + right * spacing, y: y + down * spacing }),
  );
}

/** True when no probe appears near `position` on the screen. */
function isPositionFree(controls: SimulationControls, position: Vec3): boolean {
  const projection = getProjection(controls);
  const point = projectPosition(projection, position);
  const minDistance = (0.5 * PROBE_SPACING * projection.focalLength) / point.depth;
  return controls.probes.every((probe) => computeViewDistance(projection, probe.position, point) > minDistance);
}

export function createProbeActions(
  { controls, readouts, input }: Pick<SimulationController, 'controls' | 'readouts' | 'input'>,
  feedback: Feedback,
): ProbeActions {
  function addProbeOnFreeRay([ray, ...otherRays]: Ray[]): void {
    if (!ray) return feedback.showNotice('noFreeWater');
    const onResult = (position: Vec3 | null): void =>
      position && isPositionFree(controls.getState(), position) ? addProbe(position) : addProbeOnFreeRay(otherRays);
    input.requestPick({ ray, onResult });
  }

  function addProbe(position?: Vec3): void {
    const { probes, display } = controls.getState();
    if (probes.length >= MAX_PROBE_COUNT) return feedback.showNotice('probeLimit');
    if (!position) {
      const center = readouts.getState().measurements[0]?.centerOfMass ?? TANK_CENTER;
      const target = display.slice ? projectOntoSlice(center, display.slice) : center;
      return addProbeOnFreeRay(createCandidateRays(getProjection(controls.getState()), target));
    }
    let id = 0;
    while (probes.some((probe) => probe.id === id)) id++;
    const added = [...probes, { id, position: clampToTank(position) }];
    controls.setState({ probes: added.sort((a, b) => a.id - b.id), selectedProbeId: id });
    feedback.playTick();
  }

  return {
    addProbe,
    setProbes: (positions) =>
      controls.setState({
        probes: positions.map((position, id) => ({ id, position: clampToTank(position) })),
        selectedProbeId: positions.length > 0 ? 0 : null,
      }),
    moveProbe: (id, position) =>
      controls.setState(({ probes }) => ({
        probes: probes.map((probe) => (probe.id === id ? { id, position: clampToTank(position) } : probe)),
      })),
    removeProbe: (id) =>
      controls.setState(({ probes: previous, selectedProbeId }) => {
        const probes = previous.filter((probe) => probe.id !== id);
        return { probes, selectedProbeId: selectedProbeId === id ? (probes.at(-1)?.id ?? null) : selectedProbeId };
      }),
    selectProbe: (selectedProbeId) => controls.setState({ selectedProbeId }),
  };
}
