import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { useLabStore } from '../../state/labStore';
import { ControllerContext } from '../simulation/controllerContext';
import { createSimulationController } from '../simulation/createSimulationController';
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

test('a probe is shown and announced once, and has no numbers in a solid', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const controller = createSimulationController({}, {});
  controller.setProbes([[0.5, 0.3, 0.5]]);
  controller.setPlaying(true);
  const publishReading = (reading, medium) =>
    act(() =>
      controller.readouts.setState({
        probes: controller.controls.getState().probes,
        measurements: [{ probes: [reading], probeMedia: [medium] }],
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

  await publishReading(READING, 'liquid');
  expect(screen.getByTestId('probe-pressure')).toHaveTextContent('2,940 Pa');
  expect(screen.getByTestId('arrow-scale', { includeHiddenElements: true })).toHaveTextContent('10 m/s²');
  expect(screen.getByText('Volume correction is acting')).toBeOnTheScreen();

  await publishReading(null, 'solid');
  expect(screen.getByText(/inside a solid/)).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/probe-(speed|pressure|divergence)|magnitude/)).toEqual([]);
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Probe A\. Speed 0.00 m\/s/)]]);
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
