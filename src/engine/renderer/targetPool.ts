import type { Device } from '../gpu/device';
import type { RenderTarget, TargetFormats } from '../gpu/target';

/** The state that a pass reads, and the target that it writes the next state to. */
export class TargetPair {
  constructor(
    public current: RenderTarget,
    private spare: RenderTarget,
  ) {}

  /** Exchanges the targets and returns the new `current`, to draw into. */
  swap(): RenderTarget {
    const { current, spare } = this;
    this.spare = current;
    this.current = spare;
    return spare;
  }
}

/** Owns the render targets of one view. */
export class TargetPool {
  private readonly targets = new Set<RenderTarget>();

  constructor(private readonly device: Device) {}

  createTarget(width: number, height: number, ...formats: TargetFormats): RenderTarget {
    const target = this.device.createTarget(width, height, ...formats);
    this.targets.add(target);
    return target;
  }

  createPair(width: number, height: number, ...formats: TargetFormats): TargetPair {
    return new TargetPair(this.createTarget(width, height, ...formats), this.createTarget(width, height, ...formats));
  }

  /** Returns `target` when it has the size, and otherwise replaces it. */
  resizeTarget(target: RenderTarget, width: number, height: number, ...formats: TargetFormats): RenderTarget {
    if (target.width === width && target.height === height) return target;
    this.targets.delete(target);
    this.device.deleteTarget(target);
    return this.createTarget(width, height, ...formats);
  }

  clearTargets(): void {
    for (const target of this.targets) this.device.clearTarget(target);
  }

  dispose(): void {
    for (const target of this.targets) this.device.deleteTarget(target);
  }
}
