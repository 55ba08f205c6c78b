import { useMemo } from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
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

interface GestureConfigs {
  readonly drag: PanGestureConfig;
  readonly tap: TapGestureConfig;
  readonly hold: LongPressGestureConfig;
  readonly longPress: LongPressGestureConfig;
  readonly orbit: PanGestureConfig;
  readonly pinch: PinchGestureConfig;
}

/** Built apart from the hook calls, where Babel would turn the callbacks into worklets. They need the JavaScript thread. */
function createConfigs(pointer: PointerHandler, interaction: Interaction): GestureConfigs {
  const toolConfig = { disableReanimated: true, enabled: interaction === 'tools' };
  const pressConfig = { ...toolConfig, maxDistance: DRAG_THRESHOLD };
  const cameraConfig = { disableReanimated: true, enabled: interaction !== 'none' };
  return {
    drag: {
      ...toolConfig,
      maxPointers: 1,
      minDistance: DRAG_THRESHOLD,
      onBegin: (event) => pointer.handlePress(event),
      onActivate: (event) => pointer.handleDrag(event),
      onUpdate: (event) => pointer.handleDrag(event),
      onFinalize: () => pointer.handleRelease(),
    },
    tap: { ...pressConfig, maxDuration: MAX_TAP_DURATION, onActivate: () => pointer.handleTap() },
    hold: { ...pressConfig, minDuration: HOLD_DURATION, onActivate: () => pointer.handleHold() },
    longPress: { ...pressConfig, minDuration: LONG_PRESS_DURATION, onActivate: () => pointer.handleLongPress() },
    orbit: {
      ...cameraConfig,
      // A `camera` view sits in a page that scrolls, so only a drag that starts sideways turns it.
      ...(interaction === 'tools'
        ? { minPointers: 2, minDistance: DRAG_THRESHOLD }
        : { activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD] }),
      averageTouches: true,
      onUpdate: (event) => pointer.handleOrbit(event.changeX, event.changeY),
    },
    pinch: {
      ...cameraConfig,
      onTouchesDown: (event) => {
        if (event.numberOfTouches > 1) pointer.cancelPress();
      },
      onUpdate: (event) => pointer.handleZoom(event.scaleChange),
    },
  };
}

/** Recognizes touch and mouse gestures, and passes them to `pointer`. */
export function useGestures(pointer: PointerHandler, interaction: Interaction): ComposedGesture {
  const configs = useMemo(() => createConfigs(pointer, interaction), [pointer, interaction]);
  return useSimultaneousGestures(
    usePanGesture(configs.drag),
    useTapGesture(configs.tap),
    useLongPressGesture(configs.hold),
    useLongPressGesture(configs.longPress),
    usePanGesture(configs.orbit),
    usePinchGesture(configs.pinch),
  );
}
