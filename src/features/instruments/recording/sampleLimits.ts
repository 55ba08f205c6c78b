/** Five minutes at 10 readouts per second. */
export const MAX_SAMPLE_COUNT = 3000;
/** A graph shows this many of the latest samples, which bounds the cost of a redraw. */
export const VISIBLE_SAMPLE_COUNT = 200;
