/**
 * The frame after a measurement in which each part renders it. The status strip and the instruments take frame 0, and
 * each further marker takes the next frame.
 */
export const READOUT_DELAYS = { probePanel: 1, firstMarker: 2 } as const;
