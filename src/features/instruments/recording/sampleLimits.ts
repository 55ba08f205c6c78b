/** Five minutes at 10 readouts per second. */
export const MAX_SAMPLE_COUNT = 3000;
/** Bounds the cost of redrawing a graph. */
export const VISIBLE_SAMPLE_COUNT = 200;
/** Simulated s. */
const VISIBLE_DURATION = 20;

/** The latest samples. A slow device takes many per simulated second, so a surplus is thinned on a fixed time grid. */
export function selectVisibleSamples<Sample extends { readonly time: number }>(samples: readonly Sample[]): Sample[] {
  const endTime = samples.at(-1)?.time ?? 0;
  const recentSamples = samples.slice(samples.findLastIndex(({ time }) => time <= endTime - VISIBLE_DURATION) + 1);
  if (recentSamples.length <= VISIBLE_SAMPLE_COUNT) return recentSamples;
  const duration = endTime - (recentSamples[0]?.time ?? 0);
  const sampleRate =
    (VISIBLE_SAMPLE_COUNT / VISIBLE_DURATION) * 2 ** Math.floor(Math.log2(VISIBLE_DURATION / duration));
  const intervalIndices = recentSamples.map(({ time }) => Math.ceil(time * sampleRate));
  return recentSamples.filter((_, index) => intervalIndices[index] !== intervalIndices[index + 1]);
}
