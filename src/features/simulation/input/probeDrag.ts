import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { computeViewRay, projectPosition, type ViewPoint } from '../../../model/projection';
import { intersectSlice } from '../../../model/slice';
import type { Vec3 } from '../../../model/vector';
import type { SimulationController } from '../controllerTypes';
import { computeViewDistance, getProjection, unprojectPoint } from './viewGeometry';

/** In layout points: half of the smallest touch target. */
const GRAB_RADIUS = 22;

type ProbeController = Pick<SimulationController, 'controls' | 'input' | 'moveProbe'>;

/** A touched probe. It follows the finger on the slice, or at a tap's depth, or at its own depth outside the water. */
export class ProbeDrag {
  readonly id: number;
  private position: Vec3;
  private markerPoint: ViewPoint;
  /** From the finger to the probe's marker. */
  private readonly offset: ViewPoint;

  /** Grabs the probe nearest to `point`, when it is within reach. */
  static findAt(controller: ProbeController, point: ViewPoint): ProbeDrag | null {
    const controls = controller.controls.getState();
    const getDistance = ({ position }: Probe): number => computeViewDistance(getProjection(controls), position, point);
    const [nearest] = [...controls.probes].sort((a, b) => getDistance(a) - getDistance(b));
    return nearest && getDistance(nearest) <= GRAB_RADIUS ? new ProbeDrag(controller, nearest, point) : null;
  }

  private constructor(
    private readonly controller: ProbeController,
    probe: Probe,
    point: ViewPoint,
  ) {
    this.id = probe.id;
    this.position = probe.position;
    this.markerPoint = projectPosition(getProjection(controller.controls.getState()), probe.position);
    this.offset = { x: this.markerPoint.x - point.x, y: this.markerPoint.y - point.y };
  }

  moveTo({ x, y }: ViewPoint): void {
    const { controls, input } = this.controller;
    this.markerPoint = { x: x + this.offset.x, y: y + this.offset.y };
    input.requestPick({
      ray: computeViewRay(getProjection(controls.getState()), this.markerPoint),
      onResult: this.applyPick,
    });
  }

  private readonly applyPick = (position: Vec3 | null): void => {
    const { controls, moveProbe } = this.controller;
    const projection = getProjection(controls.getState());
    const { slice } = controls.getState().display;
    if (slice) this.position = intersectSlice(computeViewRay(projection, this.markerPoint), slice) ?? this.position;
    else this.position = position ?? unprojectPoint(projection, this.markerPoint, this.position);
    moveProbe(this.id, this.position);
  };
}
