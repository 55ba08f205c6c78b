import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useLabStore } from '../../state/labStore';
import { ControllerContext } from '../simulation/controllerContext';
import { createSimulationController } from '../simulation/createSimulationController';
import { Legends } from './bars/Legends';
import { ParamSlider } from './controls/ParamSlider';
import { ArrowScaleProvider } from './probes/ArrowScaleProvider';
import { ProbeAnnouncer } from './probes/ProbeAnnouncer';
import { ProbeOverlay } from './probes/ProbeOverlay';
import { ProbePanel } from './probes/ProbePanel';

const ZERO = [0, 0, 0];
const READING = {
  speed: 0,
  velocity: ZERO,
  pressure: 2943,
  terms: { dudt: ZERO, advection: ZERO, pressure: [0, 9.81, 0], viscosity: ZERO, gravity: [0, -9.81, 0] },
  stir: ZERO,
  divergence: 0.2,
  volumeCorrection: 0.2,
};

async function renderPlayingProbe() {
  const controller = createSimulationController({}, {});
  controller.setProbes([[0.5, 0.3, 0.5]]);
  controller.setPlaying(true);
  const publishReading = (reading, medium, stepCount = 0) =>
    act(() =>
      controller.readouts.setState({
        probes: controller.controls.getState().probes,
        measurements: [{ stepCount, probes: [reading], probeMedia: [medium] }],
      }),
    );
  await render(
    <ControllerContext value={controller}>
      <ArrowScaleProvider>
        <ProbeOverlay />
        <ProbePanel />
        <ProbeAnnouncer />
      </ArrowScaleProvider>
    </ControllerContext>,
  );
  return { controller, publishReading };
}

test('a probe is shown and announced once, and has no numbers in a solid', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { publishReading } = await renderPlayingProbe();

  await publishReading(READING, 'liquid');
  expect(screen.getByTestId('probe-pressure')).toHaveTextContent('2,940 Pa');
  expect(screen.getByTestId('arrow-scale', { includeHiddenElements: true })).toHaveTextContent('10 m/s²');
  expect(screen.getByText('Volume correction is acting')).toBeOnTheScreen();

  await publishReading(null, 'solid');
  expect(screen.getByText(/inside a solid/)).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/probe-(speed|pressure|divergence)|magnitude/)).toEqual([]);
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Probe A\. Speed 0.00 m\/s/)]]);
});

test('the whole panel shows a measurement in one frame, and the arrows follow in the next', async () => {
  const { controller, publishReading } = await renderPlayingProbe();
  function expectTexts(pressure, gravity, arrowScale) {
    expect(screen.getByTestId('probe-pressure')).toHaveTextContent(`${pressure} Pa`);
    expect(screen.getByTestId('term-gravity-magnitude')).toHaveTextContent(`${gravity} m/s²`);
    expect(screen.getByTestId('arrow-scale', { includeHiddenElements: true })).toHaveTextContent(`${arrowScale} m/s²`);
  }
  await publishReading(READING, 'liquid', 1);
  const terms = { ...READING.terms, pressure: [0, 1.62, 0], gravity: [0, -1.62, 0] };
  await publishReading({ ...READING, pressure: 486, terms }, 'liquid', 2);
  expectTexts('2,940', '9.81', '10');
  await act(controller.delayedReadouts.advanceFrame);
  expectTexts('486', '1.62', '10');
  await act(controller.delayedReadouts.advanceFrame);
  expectTexts('486', '1.62', '1.5');
});

test.each([
  [568, ['Arrows 1 floor square = 2 m/s or 20 m/s²']],
  [844, ['Velocity 1 floor square = 2 m/s', 'Pressure 1 floor square = 20 m/s²', 'Gravity 1 floor square = 20 m/s²']],
])('at a window height of %i, the arrow fields have the legends %j', async (height, expectedTexts) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320, height } });
  const controller = createSimulationController({}, {});
  controller.setDisplay({ velocityArrows: true, pressureArrows: true, termField: 'gravity' });
  controller.readouts.setState({ arrowScales: { velocity: 2, acceleration: 20 } });
  await render(
    <ControllerContext value={controller}>
      <Legends />
    </ControllerContext>,
  );
  expect(screen.getAllByText(/floor square/)).toEqual(expectedTexts.map((text) => screen.getByText(text)));
});

test('the native viscosity slider is logarithmic, and typed text is committed on blur and on unmount', async () => {
  await render(<ParamSlider paramKey="viscosity" />);
  const input = screen.getByLabelText('Viscosity value');
  await fireEvent(screen.getByLabelText('Viscosity'), 'valueChange', Math.fround(-3.0000001));
  expect(input).toHaveDisplayValue('1.00 × 10⁻³');
  await fireEvent.changeText(input, '2,5e−4');
  await fireEvent(input, 'blur');
  expect(useLabStore.getState().params.viscosity).toBe(2.5e-4);
  await fireEvent.changeText(input, '3e-4');
  await screen.unmount();
  expect(useLabStore.getState().params.viscosity).toBe(3e-4);
});
