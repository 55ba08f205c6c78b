import { fireEvent, render, screen } from 'expo-router/testing-library';
import { ControllerContext } from '../../simulation/controllerContext';
import { createSimulationController } from '../../simulation/createSimulationController';
import { ProbeTable } from './ProbeTable';

// A phone sends no blur event when a button is pressed or the input is removed.
test('typed coordinates place and move a probe without a blur event, and invalid ones keep their text', async () => {
  const controller = createSimulationController({}, { playTick: () => {} });
  const getPositions = () => controller.controls.getState().probes.map(({ position }) => position);
  const getInput = (axis) => screen.getByLabelText(`Probe A, ${axis} in meters`);
  await render(
    <ControllerContext value={controller}>
      <ProbeTable />
    </ControllerContext>,
  );

  await fireEvent.changeText(getInput('x'), ' 0,125 ');
  for (const [text, message] of [
    ['30', /^y is outside the tank/],
    ['deep', /^y isn’t a number/],
  ]) {
    await fireEvent.changeText(getInput('y'), text);
    await fireEvent.press(screen.getByLabelText('Place probe A'));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getInput('y')).toHaveDisplayValue(text);
    expect(getPositions()).toEqual([]);
  }

  await fireEvent.changeText(getInput('y'), '30 cm');
  await fireEvent.press(screen.getByLabelText('Place probe A'));
  expect(getPositions()).toEqual([[0.125, 0.3, 0.5]]);
  await fireEvent.changeText(getInput('z'), '1m');
  await screen.unmount();
  expect(getPositions()).toEqual([[0.125, 0.3, 1]]);
});
