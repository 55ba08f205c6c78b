import { render, screen } from 'expo-router/testing-library';
import { LESSONS } from '../../content/lessons';
import { lessons } from '../../i18n/en';
import { ControllerContext } from '../simulation/controllerContext';
import { createSimulationController } from '../simulation/createSimulationController';
import { LessonContext } from './lessonContext';
import { Explanation } from './panels/Explanation';
import { LessonGraph } from './panels/LessonGraph';
import { startStep } from './steps';
import { ReadoutTable } from './view/ReadoutTable';
import { RunOverlay } from './view/RunOverlay';

function createMeasurements(lift) {
  return {
    time: 2,
    stepCount: 120,
    solidForce: { pressure: [0, lift, 0], viscous: [0, 0, 0] },
    probes: [100, 200, 300].map((pressure) => ({ pressure })),
    probeMedia: ['liquid', 'liquid', 'liquid'],
  };
}

test('Compare and Explain show what was measured, even where theory disagrees', async () => {
  const controller = createSimulationController({}, {});
  const lesson = LESSONS.buoyancy;
  startStep(controller, lesson, 'compare');
  controller.setViewSize({ width: 360, height: 200, pixelRatio: 2 });
  const measurements = [12.3, 45.6].map(createMeasurements);
  controller.readouts.setState({ measurements, samples: measurements.map((sample) => [sample]), isFinished: true });
  await render(
    <ControllerContext value={controller}>
      <LessonContext value={{ lesson, text: lessons.pages.buoyancy, runIndices: [0, 1] }}>
        <RunOverlay runIndex={1} frameIndex={1} hasArrows />
        <ReadoutTable />
        <LessonGraph />
        <Explanation lessonId="buoyancy" choiceIndex={0} />
      </LessonContext>
    </ControllerContext>,
  );
  expect(screen.getAllByTestId('lesson-value')[0]).toHaveTextContent('12.3 N');
  expect(screen.getAllByTestId('lesson-theory')[0]).toHaveTextContent('80.3 N');
  expect(screen.getByTestId('result-deepLift')).toHaveTextContent('45.6 N');
  expect(screen.getByRole('img', { name: /^Graph of Pressure/ })).toBeOnTheScreen();
});
