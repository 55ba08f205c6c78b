import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../model/vector';
import { MIN_TOUCH_SIZE } from './theme';
import { BROWSER_FONT_SCALE } from './typefaces';

const MIN_WIDE_WIDTH = 900;
const MAX_SCALE = 1.3;

export interface Layout {
  readonly width: number;
  readonly height: number;
  /** Panels belong in a side column. */
  readonly isWide: boolean;
  /** Magnification of type and controls for a projector: 1 on phones, up to 1.3. */
  readonly scale: number;
  /** The user's text size preference. `Text` applies it by itself. */
  readonly fontScale: number;
  /** The height of a control, in points. */
  readonly controlSize: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const scale = isWide ? clampNumber(Math.min(width / 1280, height / 830), 1, MAX_SCALE) : 1;
  return {
    width,
    height,
    isWide,
    scale,
    fontScale: fontScale * BROWSER_FONT_SCALE,
    controlSize: Math.round(MIN_TOUCH_SIZE * scale),
  };
}
