import { useCallback, useRef, useState } from 'react';
import { ContextLostError } from '../../engine/runtime/runtime';
import { EMPTY_READOUTS } from '../../engine/runtime/runtimeTypes';
import type { ViewContext } from '../../services/graphics';
import { useServices } from '../../services/services';
import type { SimulationController, SimulationStatus } from './controllerTypes';
import { showNotice } from './notices';

/** More losses than this within LOSS_WINDOW ms count as a failure. */
const MAX_LOSS_COUNT = 3;
const LOSS_WINDOW = 60_000;

export interface GraphicsContextState {
  /** A new object for each creation: a browser restores a lost context as the same `gl`. */
  readonly context: { readonly gl: ViewContext } | null;
  /** The key of the GraphicsSurface. A new key gives a new context. */
  readonly surfaceKey: number;
  readonly handleContextCreate: (gl: ViewContext) => void;
  readonly handleFailure: (error: unknown) => void;
  readonly replaceSurface: () => void;
}

/** Tracks a surface's context, replaces a lost one, and sets the status to `failed` when none works. */
export function useGraphicsContext({ readouts }: SimulationController): GraphicsContextState {
  const { clock } = useServices();
  const [context, setContext] = useState<GraphicsContextState['context']>(null);
  const [surfaceKey, setSurfaceKey] = useState(0);
  // By surface key: the frame loop and the browser may both report one loss.
  const lossTimes = useRef(new Map<number, number>());

  const clearReadouts = useCallback(
    (status: SimulationStatus) => {
      if (status === 'compiling' && readouts.getState().status === 'running') showNotice('contextLost');
      readouts.setState({ ...EMPTY_READOUTS, status, compileProgress: 0, gridSize: null });
    },
    [readouts],
  );

  const handleContextCreate = useCallback(
    (gl: ViewContext) => {
      clearReadouts('compiling');
      setContext({ gl });
    },
    [clearReadouts],
  );

  const replaceSurface = useCallback(() => {
    clearReadouts('compiling');
    setContext(null);
    setSurfaceKey((key) => key + 1);
  }, [clearReadouts]);

  const handleFailure = useCallback(
    (error: unknown) => {
      if (error instanceof ContextLostError) {
        const time = clock.getTime();
        lossTimes.current.set(surfaceKey, time);
        const recentLossTimes = [...lossTimes.current.values()].filter((lossTime) => lossTime > time - LOSS_WINDOW);
        if (recentLossTimes.length <= MAX_LOSS_COUNT) return replaceSurface();
      }
      console.warn('graphics failed:', error);
      clearReadouts('failed');
    },
    [clock, surfaceKey, clearReadouts, replaceSurface],
  );

  return { context, surfaceKey, handleContextCreate, handleFailure, replaceSurface };
}
