import type { LiveInput, PickRequest } from '../../../engine/runtime/runtimeTypes';
import { POUR_RADIUS } from '../../../model/physics';
import { computeViewRay, type ViewPoint } from '../../../model/projection';
import type { PourInput, StirInput } from '../../../model/sceneDefinition';
import type { Vec3 } from '../../../model/vector';
import type { Clock } from '../../../services/clock';
import type { SimulationControls } from '../controllerTypes';
import { computeTippedDirection, convertToTankAxes } from './gravityDirection';
import { StirStroke } from './stirStroke';
import { TiltFilter } from './tiltFilter';
import { clampToTank, findTankPosition, getProjection } from './viewGeometry';

/** Holds what the finger and the motion sensor are doing, until a frame samples it. */
export class InputState implements LiveInput {
  /** Where the finger holds the Pour tool. */
  pourPoint: ViewPoint | null = null;
  private stroke: StirStroke | null = null;
  private isStrokeEnded = false;
  private readonly pickRequests: PickRequest[] = [];
  private tiltFilter: TiltFilter | null = null;
  private tiltDirection: Vec3 | null = null;
  private pickListener: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly getControls: () => SimulationControls,
  ) {}

  /** `listener` must start a frame. Replacing it drops the requests that were waiting for one. */
  setPickListener(listener: (() => void) | null): void {
    this.pickListener = listener;
    this.pickRequests.length = 0;
  }

  /** Replaces a waiting request that has the same `onResult`, so that a drag builds no queue. */
  requestPick(request: PickRequest): void {
    const index = this.pickRequests.findIndex(({ onResult }) => onResult === request.onResult);
    this.pickRequests[index < 0 ? this.pickRequests.length : index] = request;
    this.pickListener?.();
  }

  takePickRequest(): PickRequest | undefined {
    const { stroke } = this;
    // A frame takes one request.
    if (this.pickRequests.length > 1) this.pickListener?.();
    if (this.pickRequests.length > 0 || !stroke) return this.pickRequests.shift();
    return {
      ray: computeViewRay(getProjection(this.getControls()), stroke.point),
      onResult: (position) => (stroke.waterPosition = position ?? stroke.waterPosition),
    };
  }

  /** Extends the stroke to `point`. A new stroke starts where the finger was at `previousTime`. */
  extendStroke(point: ViewPoint, previousPoint: ViewPoint, previousTime: number): void {
    if (!this.stroke || this.isStrokeEnded) this.stroke = new StirStroke(previousPoint, previousTime);
    this.isStrokeEnded = false;
    this.stroke.point = point;
  }

  /** The rest of the stroke still acts, so that a flick between two frames is not lost. */
  endStroke(): void {
    this.isStrokeEnded = true;
  }

  discardStroke(): void {
    this.stroke = null;
  }

  sampleStir(): StirInput | null {
    const segment = this.stroke?.sampleSegment(getProjection(this.getControls()), this.clock.getTime()) ?? null;
    if (this.isStrokeEnded) this.discardStroke();
    return segment;
  }

  samplePour(): PourInput | null {
    if (!this.pourPoint) return null;
    return { target: clampToTank(findTankPosition(getProjection(this.getControls()), this.pourPoint), POUR_RADIUS) };
  }

  /** `gravity` is in screen axes. */
  addGravitySample(gravity: Vec3): void {
    const time = this.clock.getTime();
    if (gravity.every(Number.isFinite)) (this.tiltFilter ??= new TiltFilter(gravity, time)).addSample(gravity, time);
  }

  sampleGravityDirection(): Vec3 | null {
    const { camera, isTiltEnabled, isPlaying } = this.getControls();
    if (!isTiltEnabled) this.tiltFilter = this.tiltDirection = null;
    // A paused moment keeps the gravity that it had.
    else if (this.tiltFilter && isPlaying) {
      this.tiltDirection = convertToTankAxes(this.tiltFilter.getDirection(this.clock.getTime()), camera);
    }
    return this.tiltDirection ?? (camera.roll ? computeTippedDirection(camera) : null);
  }
}
