import { clampNumber } from '../../model/vector';
import { MIN_TOUCH_SIZE, spacing, useLayout } from '../../ui';
import { useAreInstrumentsOpen } from '../instruments/instrumentStore';
import { useControl } from '../simulation/controllerContext';

/** Points. */
const COLUMN_WIDTH = 430;
const MIN_COLUMN_WIDTH = 320;
const MIN_LANDSCAPE_WIDTH = 640;
const MIN_REGULAR_HEIGHT = 720;
/** A lower window, such as a phone's browser in landscape, has no room for a row of tools or a bottom sheet. */
const MIN_TOOL_ROW_HEIGHT = 500;

/** The sizes of the live values panel. Each table fits six rows, so the stir row does not change its height. */
const PANEL_METRICS = {
  compact: {
    sheetHeight: 240,
    tableHeight: 96,
    minRowHeight: 0,
    gap: 2,
    equationSize: 17,
    rowVariant: 'caption',
    sentenceVariant: 'caption',
  },
  regular: {
    sheetHeight: 286,
    tableHeight: 120,
    minRowHeight: 0,
    gap: 5,
    equationSize: 19,
    rowVariant: 'caption',
    sentenceVariant: 'label',
  },
  spacious: {
    sheetHeight: 440,
    // Five touch targets and the stir row.
    tableHeight: 5 * MIN_TOUCH_SIZE + 20,
    minRowHeight: MIN_TOUCH_SIZE,
    gap: 10,
    equationSize: 24,
    rowVariant: 'label',
    sentenceVariant: 'body',
  },
} as const;

interface LabLayout {
  /** Points; 0 when the panels are in the bottom sheet. */
  readonly sideColumnWidth: number;
  readonly viewWidth: number;
  readonly panelWidth: number;
  readonly isShort: boolean;
  readonly panel: (typeof PANEL_METRICS)[keyof typeof PANEL_METRICS];
}

export function useLabLayout(): LabLayout {
  const { isWide, width, height, scale, fontScale } = useLayout();
  const hasSideColumn = isWide || (width >= MIN_LANDSCAPE_WIDTH && height < MIN_TOOL_ROW_HEIGHT);
  const preferredWidth = COLUMN_WIDTH * scale * Math.max(1, fontScale);
  const sideColumnWidth = hasSideColumn ? Math.round(clampNumber(0.42 * width, MIN_COLUMN_WIDTH, preferredWidth)) : 0;
  const panelWidth = sideColumnWidth || width;
  const isShort = height < (hasSideColumn ? MIN_TOOL_ROW_HEIGHT : MIN_REGULAR_HEIGHT);
  const tallMetrics =
    panelWidth >= COLUMN_WIDTH && width >= MIN_LANDSCAPE_WIDTH ? PANEL_METRICS.spacious : PANEL_METRICS.regular;
  return {
    sideColumnWidth,
    viewWidth: width - sideColumnWidth,
    panelWidth,
    isShort,
    panel: isShort ? PANEL_METRICS.compact : tallMetrics,
  };
}

/** True when height is scarce: the tools then stand beside the tank instead of below it. */
export function useHasToolRail(): boolean {
  const { sideColumnWidth, isShort } = useLabLayout();
  const hasProbes = useControl(({ probes }) => probes.length > 0);
  const areInstrumentsOpen = useAreInstrumentsOpen();
  return isShort && (hasProbes || areInstrumentsOpen || sideColumnWidth > 0);
}

/** The width in points that the tools cover at each side of the tank's frame. */
export function useRailWidth(): number {
  return useHasToolRail() ? MIN_TOUCH_SIZE + spacing.xs : 0;
}
