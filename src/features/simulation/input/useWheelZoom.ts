import type { RefCallback } from 'react';
import type { PointerHandler } from './pointerHandler';
import type { Interaction } from './useGestures';

/** Returns the ref of the view that zooms with the wheel. Phones have no wheel. */
export function useWheelZoom(_pointer: PointerHandler, _interaction: Interaction): RefCallback<unknown> | undefined {
  return undefined;
}
