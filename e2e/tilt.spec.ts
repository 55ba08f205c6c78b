import { expect, test } from './support/fixtures';
import { getButton, openLab, pauseSimulation, readNumber, waitForSimulatedTime } from './support/lab';
import { projectIntoTankFrame, readMeasurements } from './support/simulation';

/** Device orientations as quaternions, and the resulting gravity in device axes. */
const POSES = {
  upright: { quaternion: { x: Math.SQRT1_2, y: 0, z: 0, w: Math.SQRT1_2 }, gravity: [0, -9.81, 0] },
  flat: { quaternion: { x: 0, y: 0, z: 0, w: 1 }, gravity: [0, 0, -9.81] },
  leftSide: { quaternion: { x: 0, y: -Math.SQRT1_2, z: 0, w: Math.SQRT1_2 }, gravity: [-9.81, 0, 0] },
};

/** With this camera the tank's axes are the device's. */
const CAMERA = { yaw: 0, pitch: 0, zoom: 1 };

/** Returns a function that sets the pose of the emulated device. */
async function openTiltedLab(page) {
  const session = await page.context().newCDPSession(page);
  const type = 'relative-orientation';
  const setPose = ({ quaternion }) =>
    session.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  await session.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
  await setPose(POSES.upright);
  await openLab(page, { scene: 'still', viscosity: 0.01, cameraYaw: CAMERA.yaw, cameraPitch: CAMERA.pitch });
  await page.getByRole('switch', { name: 'Tilt' }).click();
  await expect(page.getByRole('switch', { name: 'Tilt' })).toBeChecked();
  return setPose;
}

test('acceptance check 3: Tilt follows the phone', async ({ page }) => {
  const setPose = await openTiltedLab(page);
  await setPose(POSES.leftSide);
  await waitForSimulatedTime(page, (await readNumber(page, 'simulated-time')) + 0.6);
  await pauseSimulation(page);
  // This point lies 0.3 m above the level of the upright tank.
  const { x, y } = await projectIntoTankFrame(page, CAMERA, [0.08, 0.9, 0.5]);
  await page.mouse.click(x, y);
  await expect(page.getByTestId('term-gravity-magnitude')).toHaveText(/^9.8\d m\/s²$/);
  await expect(async () => {
    const arrow = await page.getByTestId('probe-A-arrow-gravity').boundingBox();
    const marker = await page.getByTestId('probe-A').boundingBox();
    expect(arrow.x + arrow.width / 2).toBeLessThan(marker.x);
    expect(Math.abs(arrow.y + arrow.height / 2 - marker.y - marker.height / 2)).toBeLessThan(2);
  }).toPass({ timeout: 30_000 });
});

test.describe('on the dev entry', () => {
  test.use({ entryPoint: 'dev' });

  test('each pose gives its gravity vector, and the water settles against the lowest wall', async ({ page }) => {
    const setPose = await openTiltedLab(page);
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
});
