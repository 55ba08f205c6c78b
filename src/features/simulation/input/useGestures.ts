import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { PointerHandler } from './pointerHandler';

/** `tools` enables the selected tool and the probes. `camera` only orbits and zooms. */
export type Interaction = 'tools' | 'camera' | 'none';

/** Layout points that a finger may move without starting a drag. */
const DRAG_THRESHOLD = 8;
/** In ms. */
const HOLD_DURATION = 220;
const LONG_PRESS_DURATION = 550;
/** A press of any length is a tap unless it has done something else: a slow frame can delay its release. */
const MAX_TAP_DURATION = 60_000;

/** Recognizes touch and mouse gestures. Their callbacks run on the JavaScript thread, as the frame loop does. */
export function useGestures(pointer: PointerHandler, interaction: Interaction): ComposedGesture {
  const toolConfig = { disableReanimated: true, enabled: interaction === 'tools' };
  const pressConfig = { ...toolConfig, maxDistance: DRAG_THRESHOLD };
  const cameraConfig = { disableReanimated: true, enabled: interaction !== 'none' };
  return useSimultaneousGestures(
    usePanGesture({
      ...toolConfig,
      maxPointers: 1,
      minDistance: DRAG_THRESHOLD,
      onBegin: (event) => pointer.handlePress(event),
      onActivate: (event) => pointer.handleDrag(event),
      onUpdate: (event) => pointer.handleDrag(event),
      onFinalize: () => pointer.handleRelease(),
    }),
    useTapGesture({ ...pressConfig, maxDuration: MAX_TAP_DURATION, onActivate: () => pointer.handleTap() }),
    useLongPressGesture({ ...pressConfig, minDuration: HOLD_DURATION, onActivate: () => pointer.handleHold() }),
    useLongPressGesture({
      ...pressConfig,
      minDuration: LONG_PRESS_DURATION,
      onActivate: () => pointer.handleLongPress(),
    }),
    usePanGesture({
      ...cameraConfig,
      minPointers: interaction === 'tools' ? 2 : 1,
      minDistance: DRAG_THRESHOLD,
      averageTouches: true,
      onUpdate: (event) => pointer.handleOrbit(event.changeX, event.changeY),
    }),
    usePinchGesture({
      ...cameraConfig,
      onTouchesDown: (event) => {
        if (event.numberOfTouches > 1) pointer.cancelPress();
      },
      onUpdate: (event) => pointer.handleZoom(event.scaleChange),
    }),
  );
}
