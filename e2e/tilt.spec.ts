import { expect, test } from './support/fixtures';
import { getButton, openLab, readNumber, waitForSimulatedTime } from './support/lab';
import { readMeasurements } from './support/simulation';

/** Device orientations as quaternions, and the resulting gravity in device axes. */
const POSES = {
  upright: { quaternion: { x: Math.SQRT1_2, y: 0, z: 0, w: Math.SQRT1_2 }, gravity: [0, -9.81, 0] },
  flat: { quaternion: { x: 0, y: 0, z: 0, w: 1 }, gravity: [0, 0, -9.81] },
  leftSide: { quaternion: { x: 0, y: -Math.SQRT1_2, z: 0, w: Math.SQRT1_2 }, gravity: [-9.81, 0, 0] },
};

test('acceptance check 3: Tilt follows the phone', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const type = 'relative-orientation';
  const setPose = ({ quaternion }) =>
    session.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  await session.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
  await setPose(POSES.upright);
  // With this camera the tank's axes are the device's.
  await openLab(page, { scene: 'still', viscosity: 0.01, cameraYaw: 0, cameraPitch: 0 });
  await page.getByRole('switch', { name: 'Tilt' }).click();
  await expect(page.getByRole('switch', { name: 'Tilt' })).toBeChecked();
  await page.keyboard.press('p');
  for (const pose of [POSES.flat, POSES.upright, POSES.leftSide]) {
    if (pose === POSES.leftSide) await getButton(page, 'Reset').click();
    await setPose(pose);
    await expect
      .poll(async () => (await readMeasurements(page)).probes[0]?.terms.gravity, { intervals: [100] })
      .toEqual(pose.gravity.map((value) => expect.closeTo(value, 1)));
  }

  const startTime = (await readNumber(page, 'simulated-time')) + 1;
  await waitForSimulatedTime(page, startTime);
  const mean = [0, 0, 0];
  let previous = await readMeasurements(page);
  const firstTime = previous.time;
  while (previous.time < firstTime + 1.2) {
    await waitForSimulatedTime(page, previous.time + 0.02);
    const current = await readMeasurements(page);
    for (const axis of [0, 1, 2]) {
      mean[axis] += ((current.centerOfMass[axis] + previous.centerOfMass[axis]) / 2) * (current.time - previous.time);
    }
    previous = current;
  }
  // 600 L against the left wall have their centre 0.3 m from it.
  expect(mean.map((sum) => sum / (previous.time - firstTime))).toEqual(
    [0.3, 0.5, 0.5].map((value) => expect.closeTo(value, 1)),
  );
});
