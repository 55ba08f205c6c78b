import { useCallback, type RefCallback } from 'react';
import { clampNumber } from '../../../model/vector';
import type { PointerHandler } from './pointerHandler';
import type { Interaction } from './useGestures';

/** Logarithm of the zoom factor per pixel of `deltaY`. A trackpad pinch arrives as a wheel event with `ctrlKey`. */
const WHEEL_RATE = 0.0015;
const PINCH_RATE = 0.01;
const MAX_EXPONENT = 0.25;
const PIXELS_PER_LINE = 30;

/**
 * Returns the ref of the view that zooms with the wheel. React's own wheel listener is passive, and so cannot keep a
 * pinch from zooming the page. A `camera` view sits in a page that scrolls, and takes only the pinch.
 */
export function useWheelZoom(pointer: PointerHandler, interaction: Interaction): RefCallback<unknown> | undefined {
  return useCallback(
    (element: unknown) => {
      if (!(element instanceof HTMLElement) || interaction === 'none') return;
      const handleWheel = (event: WheelEvent): void => {
        if (interaction === 'camera' && !event.ctrlKey) return;
        event.preventDefault();
        const distance = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
        const exponent = -distance * (event.ctrlKey ? PINCH_RATE : WHEEL_RATE);
        pointer.handleZoom(Math.exp(clampNumber(exponent, -MAX_EXPONENT, MAX_EXPONENT)));
      };
      element.addEventListener('wheel', handleWheel, { passive: false });
      return () => element.removeEventListener('wheel', handleWheel);
    },
    [pointer, interaction],
  );
}
