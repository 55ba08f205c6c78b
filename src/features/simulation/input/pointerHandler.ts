import { orbitCamera, zoomCamera } from '../../../model/camera';
import { computeViewRay, type ViewPoint } from '../../../model/projection';
import { rotateAboutZ } from '../../../model/rotation';
import { isFlooded } from '../../../model/sceneDefinition';
import type { Vec3 } from '../../../model/vector';
import type { Clock } from '../../../services/clock';
import type { Feedback, SimulationController, Tool } from '../controllerTypes';
import { ProbeDrag } from './probeDrag';
import { getProjection } from './viewGeometry';

/** A finger that rested before a drag is taken to have started moving at most this many ms ago. */
const MAX_EVENT_INTERVAL = 100;

/** Gives recognized gestures their meaning, which depends on the tool and on whether a probe was touched. */
export class PointerHandler {
  private point: ViewPoint = { x: 0, y: 0 };
  private pointTime = 0;
  private probeDrag: ProbeDrag | null = null;
  /** True once the press has poured, removed a probe or been cancelled. It is then no longer a tap. */
  private isConsumed = false;

  constructor(
    private readonly controller: Omit<SimulationController, 'pointer'>,
    private readonly clock: Clock,
    private readonly feedback: Feedback,
  ) {}

  handlePress({ x, y }: ViewPoint): void {
    this.point = { x, y };
    this.pointTime = this.clock.getTime();
    this.isConsumed = false;
    this.probeDrag = ProbeDrag.findAt(this.controller, this.point);
    if (this.probeDrag) this.controller.selectProbe(this.probeDrag.id);
  }

  /** The finger has rested for longer than a tap takes. */
  handleHold(): void {
    if (!this.probeDrag && this.controller.controls.getState().tool === 'pour') this.startPour();
  }

  handleLongPress(): void {
    if (!this.probeDrag) return;
    this.controller.removeProbe(this.probeDrag.id);
    this.feedback.playTick();
    this.isConsumed = true;
  }

  handleDrag({ x, y }: ViewPoint): void {
    const { input, controls } = this.controller;
    const { point: previous, pointTime: previousTime } = this;
    const { tool, isPlaying } = controls.getState();
    this.point = { x, y };
    this.pointTime = this.clock.getTime();
    if (input.pourPoint) input.pourPoint = this.point;
    else if (this.isConsumed) return;
    else if (this.probeDrag) this.probeDrag.moveTo(this.point);
    else if (tool === 'orbit') this.handleOrbit(x - previous.x, y - previous.y);
    else if (tool === 'pour') this.startPour();
    else if (isPlaying) {
      input.extendStroke(this.point, previous, Math.max(previousTime, this.pointTime - MAX_EVENT_INTERVAL));
      this.markToolUsed('stir');
    }
  }

  handleRelease(): void {
    this.controller.input.pourPoint = null;
    this.controller.input.endStroke();
  }

  /** A second finger has turned the press into a camera gesture. */
  cancelPress(): void {
    this.isConsumed = true;
    this.probeDrag = null;
    this.handleRelease();
  }

  handleTap(): void {
    const { input, controls, readouts, addProbe } = this.controller;
    if (this.isConsumed || this.probeDrag || readouts.getState().status !== 'running') return;
    const onResult = (position: Vec3 | null): void => {
      if (position) addProbe(position);
    };
    input.requestPick({ ray: computeViewRay(getProjection(controls.getState()), this.point), onResult });
  }

  /** The deltas are in layout points. They are turned into the tank's axes, so that a tipped tank follows the finger. */
  handleOrbit(deltaX: number, deltaY: number): void {
    const { camera } = this.controller.controls.getState();
    const [x, y] = rotateAboutZ([deltaX, deltaY, 0], -(camera.roll ?? 0));
    this.controller.setCamera(orbitCamera(camera, x, y));
    this.markToolUsed('orbit');
  }

  handleZoom(factor: number): void {
    this.controller.setCamera(zoomCamera(this.controller.controls.getState().camera, factor));
  }

  /** Ends a pour, with a message, when the measurements say that the tank is full. */
  checkPourLimit(): void {
    const { input, readouts } = this.controller;
    if (!input.pourPoint || !readouts.getState().measurements[0]?.isFull) return;
    input.pourPoint = null;
    this.feedback.showNotice('tankFull');
  }

  private startPour(): void {
    const { experiment, isPlaying } = this.controller.controls.getState();
    if (!isPlaying || this.isConsumed) return;
    this.isConsumed = true;
    if (experiment.runs.some(({ definition }) => isFlooded(definition))) return this.feedback.showNotice('flooded');
    this.controller.input.pourPoint = this.point;
    this.markToolUsed('pour');
    this.checkPourLimit();
  }

  private markToolUsed(tool: Tool): void {
    const { usedTools } = this.controller.controls.getState();
    if (!usedTools.includes(tool)) this.controller.controls.setState({ usedTools: [...usedTools, tool] });
  }
}
