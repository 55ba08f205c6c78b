import type { LegendRange } from '../../model/colorMaps';
import type { ViewRectangle } from '../../model/projection';
import type { Clock } from '../../services/clock';
import { MAX_RENDER_SCALE, type DisplayOptions, type DrawOptions, type Picture } from '../renderer/rendererTypes';
import type { Run } from './run';
import type { Engine, RuntimeControls, ViewSize } from './runtimeTypes';

/** A paused view is redrawn at full quality when it has not changed for this many ms. */
const REFINE_DELAY = 200;
/** Pixels. OpenGL ES 3.0 guarantees textures of this size. */
const MAX_PICTURE_SIDE = 2048;

/** A single run paints the whole view, also behind the panels. Each of two runs is clipped to its frame. */
export function computePlacement(
  { width, height, pixelRatio }: ViewSize,
  frame: ViewRectangle,
  isClipped: boolean,
): Pick<DrawOptions, 'viewport' | 'frame'> {
  const bounds = isClipped ? frame : { x: 0, y: 0, width, height };
  const toPixels = (length: number): number => Math.round(length * pixelRatio);
  return {
    viewport: {
      x: toPixels(bounds.x),
      y: toPixels(height - bounds.y - bounds.height),
      width: toPixels(bounds.width),
      height: toPixels(bounds.height),
    },
    frame: { ...frame, x: frame.x - bounds.x, y: frame.y - bounds.y },
  };
}

export type Overlay = Pick<DisplayOptions, 'stir' | 'pour'> & { readonly colorField: LegendRange | null };

/** Draws the runs when the picture has changed: at the adaptive scale first, and at full quality once it is at rest. */
export class Presenter {
  private drawnSettings: RuntimeControls | null = null;
  private drawnViewSize: ViewSize | null = null;
  private drawnLegend: LegendRange | null = null;
  /** When the view was last drawn below full quality. Null once it has been refined. */
  private draftTime: number | null = null;

  constructor(
    private readonly engine: Engine,
    private readonly clock: Clock,
  ) {}

  get hasDraft(): boolean {
    return this.draftTime !== null;
  }

  get isRefinementDue(): boolean {
    return this.draftTime !== null && this.clock.getTime() >= this.draftTime + REFINE_DELAY;
  }

  invalidatePicture(): void {
    this.drawnSettings = null;
  }

  isOutdated({ viewSize, frames, camera, display, experiment }: RuntimeControls, legend: LegendRange | null): boolean {
    const { drawnSettings: drawn, drawnLegend } = this;
    if (!drawn || legend?.min !== drawnLegend?.min || legend?.max !== drawnLegend?.max) return true;
    if (experiment.isHidden !== drawn.experiment.isHidden) return true;
    return (
      viewSize !== drawn.viewSize || frames !== drawn.frames || camera !== drawn.camera || display !== drawn.display
    );
  }

  /** Draws the part of the view within `bounds` at full quality, and blocks. Null when the context is lost. */
  readPicture({ view }: Run, controls: RuntimeControls, overlay: Overlay, bounds: ViewRectangle): Picture | null {
    const { viewSize, frames, camera } = controls;
    const { x, y, width, height } = bounds;
    const frame = frames[0] ?? bounds;
    const pixelRatio = Math.min(
      Math.max(viewSize.pixelRatio, MAX_RENDER_SCALE),
      MAX_PICTURE_SIDE / Math.max(width, height),
    );
    const placement = computePlacement(
      { width, height, pixelRatio },
      { ...frame, x: frame.x - x, y: frame.y - y },
      false,
    );
    const display = { ...controls.display, ...overlay };
    return view.readPicture({ ...placement, pixelRatio, camera, renderScale: MAX_RENDER_SCALE, display });
  }

  /** Returns false when there is nothing to show. */
  drawRuns(runs: readonly Run[], controls: RuntimeControls, overlay: Overlay, renderScale: number): boolean {
    const { experiment, viewSize, frames, camera } = controls;
    this.drawnSettings = controls;
    this.drawnLegend = overlay.colorField;
    this.draftTime = null;
    if (experiment.isHidden || viewSize.width < 1 || viewSize.height < 1) return false;
    const display = { ...controls.display, ...overlay };
    this.engine.renderer.clearFrame();
    runs.forEach(({ view }, index) => {
      const frame = frames[index];
      if (!frame || frame.width < 1 || frame.height < 1) return;
      const placement = computePlacement(viewSize, frame, runs.length > 1);
      view.draw({ ...placement, pixelRatio: viewSize.pixelRatio, camera, renderScale, display });
    });
    // Android swaps buffers on each endFrame, so a frame that draws nothing must not call it.
    this.engine.device.endFrame();
    // A phone resizes its surface after it has reported the layout, so a new size is always drawn a second time.
    if (renderScale < MAX_RENDER_SCALE || viewSize !== this.drawnViewSize) this.draftTime = this.clock.getTime();
    this.drawnViewSize = viewSize;
    return true;
  }
}
