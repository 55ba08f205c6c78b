import { LESSONS } from '../../content/lessons';
import { EMPTY_READOUTS } from '../../engine/runtime/runtimeTypes';
import { createSimulationController } from '../simulation/createSimulationController';
import { deriveResults } from './runHistory';
import { startStep } from './steps';

const lesson = LESSONS.sphere;
let controller;
const getControls = () => controller.controls.getState();

beforeEach(() => {
  controller = createSimulationController({ getTime: () => 0 }, {});
});

test('Predict shows one run, paused and without the color field', () => {
  startStep(controller, lesson, 'compare');
  startStep(controller, lesson, 'predict');
  expect(getControls()).toMatchObject({ isPlaying: false, display: { colorField: null, tracers: false } });
  expect(getControls().experiment.runs).toHaveLength(1);
});

test('Watch plays the whole pulse, and Compare stops within its hold', () => {
  startStep(controller, lesson, 'watch');
  expect(getControls()).toMatchObject({ isPlaying: true, experiment: { stopTime: 5 } });
  startStep(controller, lesson, 'compare');
  expect(getControls()).toMatchObject({ isPlaying: true, experiment: { stopTime: 4.45 } });
});

test('Explain continues a paused comparison, hidden and without a restart', () => {
  startStep(controller, lesson, 'compare');
  controller.setPlaying(false);
  const { resetCount } = getControls();
  startStep(controller, lesson, 'explain');
  expect(getControls()).toMatchObject({ resetCount, isPlaying: true, experiment: { isHidden: true } });
});

test('Explain keeps a finished comparison, and reruns it after a lost context', () => {
  startStep(controller, lesson, 'compare');
  controller.readouts.setState({ isFinished: true });
  const { resetCount } = getControls();
  startStep(controller, lesson, 'explain');
  expect(getControls()).toMatchObject({ resetCount, isPlaying: false, experiment: { isHidden: false } });
  controller.readouts.setState(EMPTY_READOUTS);
  expect(getControls()).toMatchObject({ isPlaying: true, experiment: { isHidden: true } });
});

test('Explain loads both runs after a finished Watch', () => {
  startStep(controller, lesson, 'watch');
  controller.readouts.setState({ isFinished: true });
  startStep(controller, lesson, 'explain');
  expect(getControls().isPlaying).toBe(true);
  expect(getControls().experiment.runs).toHaveLength(2);
});

test.each([[[]], [[[{}]]], [[[{}], []]]])('the incomplete samples %j give no results', (samples) => {
  expect(deriveResults(lesson, samples)).toBeNull();
});
