import type { SimulationController } from '../../simulation/controllerTypes';
import { useInstrumentStore } from '../instrumentStore';
import { createSample, type Sample } from './sample';
import { MAX_SAMPLE_COUNT } from './sampleLimits';

/** Records each readout while the instruments are open. The returned function stops, and discards their state. */
export function connectRecorder({ controls, readouts }: SimulationController): () => void {
  /** During a scrub this also holds the samples after the shown moment. */
  let history: readonly Sample[] = [];
  let shownStepCount = 0;

  function clearHistory(): void {
    history = [];
    useInstrumentStore.setState({ samples: [] });
  }

  function recordSample(): void {
    if (!useInstrumentStore.getState().isOpen) return;
    const visibleProbes = readouts.getState().probes.filter(({ id }) => id >= 0);
    const sample = createSample(controls.getState(), readouts.getState(), visibleProbes);
    if (!sample) return;
    const earlierSamples = history.filter(({ stepCount }) => stepCount < sample.stepCount);
    const samples = [...earlierSamples.slice(1 - MAX_SAMPLE_COUNT), sample];
    if (controls.getState().scrubTime === null) history = samples;
    useInstrumentStore.setState({ samples });
  }

  function handleMeasurement(stepCount: number): void {
    // Once the run continues from a rewound moment, new input may replace what followed it.
    const lastValidStep = controls.getState().scrubTime === null ? Math.min(shownStepCount, stepCount) : Infinity;
    if ((history.at(-1)?.stepCount ?? 0) > lastValidStep) {
      history = history.filter((sample) => sample.stepCount <= lastValidStep);
    }
    shownStepCount = stepCount;
    recordSample();
  }

  const subscriptions = [
    controls.subscribe(({ resetCount }, previous) => {
      if (resetCount !== previous.resetCount) clearHistory();
    }),
    readouts.subscribe(({ measurements }, previous) => {
      if (measurements === previous.measurements) return;
      // A new engine restarts the run without a reset.
      if (measurements[0]) handleMeasurement(measurements[0].stepCount);
      else clearHistory();
    }),
    useInstrumentStore.subscribe(({ isOpen }, previous) => {
      if (isOpen && !previous.isOpen) recordSample();
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    useInstrumentStore.setState(useInstrumentStore.getInitialState());
  };
}
