export type Cancel = () => void;

/** Real time and display frames. All times are in ms. */
export interface Clock {
  /** Monotonic, from an arbitrary origin. */
  getTime(): number;
  /** Calls `callback` once, at the next display refresh. A platform without a refresh signal waits `fallbackDelay`. */
  requestFrame(callback: () => void, fallbackDelay: number): Cancel;
}
