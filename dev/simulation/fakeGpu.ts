import type { Device } from '../../src/engine/gpu/device';
import type { DrawOptions, RendererView } from '../../src/engine/renderer/rendererTypes';
import type { Engine } from '../../src/engine/runtime/runtimeTypes';
import { MAX_TIME_STEP, type GridSize, type PhysicsParameters } from '../../src/model/physics';
import { computeRayPosition, intersectTank, type Ray } from '../../src/model/ray';
import { FakeSimulation } from './fakeSimulation';
import type { ScriptedClock } from './scriptedClock';

const PASS_COUNT = 10;

/** Creates engines for unit tests of the frame loop. Their work takes scripted time, which a readback waits for. */
export class FakeGpu {
  /** Costs in ms. `renderCost` is that of one view at render scale 1. */
  stepCost = 0;
  emptyStepCost = 0;
  renderCost = 0;
  compileCost = 0;
  getTimeStep: (stepIndex: number, parameters: PhysicsParameters) => number = () => MAX_TIME_STEP;
  isLost = false;
  readonly calls: ('read' | 'step' | 'draw' | 'endFrame' | 'dispose')[] = [];
  readonly draws: DrawOptions[] = [];
  readonly simulations: FakeSimulation[] = [];
  readonly gridSizes: GridSize[] = [];
  private idleTime = 0;

  constructor(private readonly clock: ScriptedClock) {}

  createEngine(gridSize: GridSize): Engine {
    this.gridSizes.push(gridSize);
    const shaderModule = { glsl: '', uniforms: {} };
    return {
      device: this.createDevice(),
      solver: {
        gridSize,
        fields: shaderModule,
        terms: shaderModule,
        createSimulation: (definition, parameters) => {
          const simulation: FakeSimulation = new FakeSimulation(definition, parameters, this.getTimeStep, () =>
            this.queueWork('step', simulation.definition.liquid.length > 0 ? this.stepCost : this.emptyStepCost),
          );
          this.simulations.push(simulation);
          return simulation;
        },
      },
      renderer: { createView: () => this.createView(), clearFrame: () => {} },
    };
  }

  private queueWork(call: 'step' | 'draw', cost: number): void {
    this.calls.push(call);
    this.idleTime = Math.max(this.idleTime, this.clock.getTime()) + cost;
  }

  private createDevice(): Device {
    let compiledCount = 0;
    const readChannels = (): boolean => {
      this.calls.push('read');
      this.clock.skipTo(this.idleTime);
      return !this.isLost;
    };
    const compileNextPass = (): number => {
      this.clock.skipTo(this.clock.getTime() + this.compileCost);
      return ++compiledCount / PASS_COUNT;
    };
    const endFrame = (): void => void this.calls.push('endFrame');
    const disposeDevice = (): void => void this.calls.push('dispose');
    return { readback: { read: readChannels }, compileNextPass, endFrame, dispose: disposeDevice } as Device;
  }

  /** Picks as if the tank were full. */
  private createView(): RendererView {
    let pickRay: Ray | null = null;
    return {
      draw: (options) => {
        this.draws.push(options);
        this.queueWork('draw', this.renderCost * options.renderScale ** 2);
      },
      readPicture: ({ viewport: { width, height } }) => {
        this.calls.push('read');
        return this.isLost ? null : { width, height, data: new Uint8Array(4 * width * height) };
      },
      requestPick: (ray) => (pickRay = ray),
      collectPick: () => {
        const path = pickRay && intersectTank(pickRay);
        return pickRay && { position: path && computeRayPosition(pickRay, (path.near + path.far) / 2) };
      },
      getArrowScales: () => ({ velocity: null, acceleration: null }),
      dispose: () => {},
    };
  }
}
