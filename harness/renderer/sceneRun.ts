// Runs in the browser page.
import { createStrictContext } from '../../dev/strictGl/createStrictContext';
import { createDevice, type Device } from '../../src/engine/gpu/device';
import { createRenderer } from '../../src/engine/renderer/createRenderer';
import {
  PLAIN_DISPLAY,
  type DisplayOptions,
  type DrawOptions,
  type Renderer,
  type RendererView,
} from '../../src/engine/renderer/rendererTypes';
import type { Simulation, Solver } from '../../src/engine/simulationTypes';
import { createSolver } from '../../src/engine/solver/createSolver';
import { DEFAULT_CAMERA } from '../../src/model/camera';
import type { Measurements } from '../../src/model/measurements';
import { DEFAULT_PHYSICS, type GridSize, type PhysicsParameters } from '../../src/model/physics';
import type { SceneDefinition } from '../../src/model/sceneDefinition';
import { createCanvasContext } from '../browser/canvasContext';

let sharedContext: { readonly canvas: HTMLCanvasElement; readonly device: Device } | undefined;
/** Kept between runs, because shader compilation is slow. */
const engines = new Map<GridSize, { readonly solver: Solver; readonly renderer: Renderer }>();

export interface SceneSetup {
  readonly scene: SceneDefinition;
  readonly gridSize?: GridSize;
  readonly parameters?: Partial<PhysicsParameters>;
  readonly display?: Partial<DisplayOptions>;
}

/** One simulation with its view, on a strict context. */
export class SceneRun {
  readonly device: Device;
  readonly simulation: Simulation;
  readonly view: RendererView;
  display: DisplayOptions;
  private readonly canvas: HTMLCanvasElement;
  private readonly renderer: Renderer;

  constructor({ scene, gridSize = 32, parameters, display }: SceneSetup) {
    if (!sharedContext) {
      const gl = createCanvasContext();
      sharedContext = { canvas: gl.canvas as HTMLCanvasElement, device: createDevice(createStrictContext(gl)) };
    }
    this.canvas = sharedContext.canvas;
    this.device = sharedContext.device;
    const solver = engines.get(gridSize)?.solver ?? createSolver(this.device, gridSize);
    this.renderer = engines.get(gridSize)?.renderer ?? createRenderer(this.device, solver);
    engines.set(gridSize, { solver, renderer: this.renderer });
    this.simulation = solver.createSimulation(scene, { ...DEFAULT_PHYSICS, ...parameters });
    this.view = this.renderer.createView(this.simulation);
    this.display = { ...PLAIN_DISPLAY, ...display };
  }

  /** Ends the frame and reads it back. */
  finishFrame(): Measurements | null {
    this.device.endFrame();
    if (!this.device.readback.read()) throw new Error('the readback failed: the WebGL context is lost');
    return this.simulation.collectMeasurements();
  }

  /** Draws a tiny frame every `frameTime` simulated seconds, so that foam and tracers follow the flow. */
  advanceTo(stopTime: number, frameTime = 1 / 30): void {
    const { simulation } = this;
    simulation.setStir(this.display.stir);
    simulation.setPour(this.display.pour);
    while (simulation.clock.time < stopTime) {
      const { time, timeStep, isFinite } = simulation.clock;
      if (!isFinite) throw new Error(`the state is not finite at time ${time} s`);
      const stepCount = Math.max(1, Math.round(Math.min(frameTime, stopTime - time) / timeStep));
      for (let index = 0; index < stepCount && simulation.canAdvance(); index++) simulation.advanceStep();
      simulation.requestMeasurements('clock');
      this.drawView(1, 1);
      this.finishFrame();
    }
  }

  /** `width` and `height` are in pixels. By default the tank fills them. */
  drawView(width: number, height: number, options: Partial<DrawOptions> = {}): void {
    const { pixelRatio = 1 } = options;
    this.view.draw({
      viewport: { x: 0, y: 0, width, height },
      frame: { x: 0, y: 0, width: width / pixelRatio, height: height / pixelRatio },
      pixelRatio,
      camera: DEFAULT_CAMERA,
      renderScale: 1,
      display: this.display,
      ...options,
    });
  }

  /** Sizes and clears the GL view. */
  beginFrame(width: number, height: number): void {
    if (this.canvas.width !== width || this.canvas.height !== height) Object.assign(this.canvas, { width, height });
    this.renderer.clearFrame();
  }

  /** Finishes the frame, and copies the GL view into a 2D canvas. */
  captureFrame(): CanvasRenderingContext2D {
    const { width, height } = this.canvas;
    const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d', {
      willReadFrequently: true,
    });
    if (!context) throw new Error('getContext returned null for the type 2d');
    this.finishFrame();
    context.drawImage(this.canvas, 0, 0);
    return context;
  }

  renderFrame(width: number, height: number, options?: Partial<DrawOptions>): CanvasRenderingContext2D {
    this.beginFrame(width, height);
    this.drawView(width, height, options);
    return this.captureFrame();
  }

  dispose(): void {
    this.view.dispose();
    this.simulation.dispose();
  }
}
