import { computeCameraBasis } from '../src/model/camera';
import { addVectors, computeDotProduct, normalizeVector, scaleVector } from '../src/model/vector';
import { expect, test } from './support/fixtures';
import { getButton, pauseSimulation, readNumber } from './support/lab';
import {
  countHapticTicks,
  openScriptedLab,
  projectToPage,
  readMeasurements,
  readSimulationState,
  runRefreshes,
  runUntilTime,
  waitForFraming,
} from './support/simulation';

test.use({ entryPoint: 'dev', hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

const readControls = async (page) => (await readSimulationState(page)).controls;

async function placeProbe(page, position, device = 'mouse') {
  const { x, y } = await projectToPage(page, position);
  await (device === 'mouse' ? page.mouse.click(x, y) : page.touchscreen.tap(x, y));
  await runRefreshes(page, 3, 30);
  await waitForFraming(page);
}

async function createTouchSender(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) });
}

test('a drag moves the water in its direction from any camera angle', async ({ page }) => {
  await openScriptedLab(page, 'scene=still&stirStrength=1&cameraYaw=0&cameraPitch=0.1');
  const sendTouch = await createTouchSender(page);
  await page.getByRole('radio', { name: 'Stir' }).click();
  const yaws = [];
  for (const [rightShare, upShare] of [
    [1, 0],
    [-1, 0],
    [0.6, -0.8],
  ]) {
    await getButton(page, 'Reset').click();
    await placeProbe(page, [0.5, 0.3, 0.5], 'touch');
    const { camera, probes } = await readControls(page);
    const { right, up } = computeCameraBasis(camera);
    const direction = addVectors(scaleVector(right, rightShare), scaleVector(up, upShare));
    for (let index = -4; index <= 2; index++) {
      const point = await projectToPage(page, addVectors(probes[0].position, scaleVector(direction, 0.06 * index)));
      await sendTouch(index === -4 ? 'touchStart' : 'touchMove', point);
      await runRefreshes(page, 1, 25);
    }
    await sendTouch('touchEnd');
    await pauseSimulation(page);
    const [reading] = (await readMeasurements(page)).probes;
    expect(reading.speed).toBeGreaterThan(0.2);
    expect(computeDotProduct(normalizeVector(reading.velocity), direction)).toBeGreaterThan(0.9);
    yaws.push(camera.yaw.toFixed(0));

    // Two fingers orbit with any tool.
    for (let index = 0; index <= 4; index++) {
      const [x, y] = [30 + 60 * index, 130 + 20 * index];
      await sendTouch(index === 0 ? 'touchStart' : 'touchMove', { x, y }, { x, y: y + 70 });
    }
    await sendTouch('touchEnd');
    await getButton(page, 'Play').click();
  }
  expect(new Set(yaws).size).toBe(3);
});

test('pouring raises the volume readout, and the floor pressure to match', async ({ page }) => {
  await openScriptedLab(page, 'scene=still&viscosity=0.01&cameraPitch=0&cameraYaw=0');
  await placeProbe(page, [0.5, 0.1, 0.5]);
  await runRefreshes(page, 4, 30);
  const volume = await readNumber(page, 'fluid-volume');
  const initial = await readMeasurements(page);
  await page.getByRole('radio', { name: 'Pour' }).click();
  const { x, y } = await projectToPage(page, [0.25, 0.8, 0.5]);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect.poll(async () => (await readControls(page)).usedTools).toContain('pour');
  await runUntilTime(page, 1.6);
  await page.mouse.up();
  await runUntilTime(page, 2.6);
  // Waves remain, so the pressure is a mean over time.
  const samples = [];
  while (samples.length < 14) {
    await runRefreshes(page, 1, 8);
    samples.push(await readMeasurements(page));
  }
  const addedVolume = samples.at(-1).volume - initial.volume;
  const meanPressure = samples.reduce((sum, { probes }) => sum + probes[0].pressure / samples.length, 0);
  expect(addedVolume).toBeGreaterThan(0.012);
  expect((await readNumber(page, 'fluid-volume')) - volume).toBeCloseTo(1000 * addedVolume, -0.5);
  expect(Math.abs((meanPressure - initial.probes[0].pressure) / (1000 * 9.81 * addedVolume) - 1)).toBeLessThan(0.1);
  expect((await readControls(page)).probes).toHaveLength(1);
});

test('a probe lands where it was tapped, follows a drag and is removed by a long press', async ({ page }) => {
  const readTickCount = await countHapticTicks(page);
  await openScriptedLab(page, 'scene=still&cameraYaw=-2.2&cameraPitch=0.3');
  await pauseSimulation(page);
  const expectMarkerAt = async (letter, position) => {
    const box = await page.getByTestId(`probe-${letter}`).boundingBox();
    const { x, y } = await projectToPage(page, position);
    expect(Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y)).toBeLessThan(2);
  };
  await placeProbe(page, [0.5, 0.95, 0.5]);
  expect((await readControls(page)).probes).toEqual([]);
  const positions = { A: [0.2, 0.4, 0.8], B: [0.5, 0.15, 0.5], C: [0.8, 0.4, 0.2] };
  for (const [letter, position] of Object.entries(positions)) {
    await placeProbe(page, position, letter === 'B' ? 'touch' : 'mouse');
    await expectMarkerAt(letter, position);
  }
  const { probes, measurements } = await readSimulationState(page);
  probes.forEach(({ position }, index) => {
    expect(measurements[0].probes[index].pressure / (1000 * 9.81 * (0.6 - position[1]))).toBeCloseTo(1, 1.7);
  });
  await placeProbe(page, [0.5, 0.55, 0.5]);
  await expect(page.getByRole('alert').filter({ hasText: 'Three probes is the limit' })).toBeVisible();
  expect(await readTickCount()).toBe(3);

  const [from, to] = [await projectToPage(page, positions.B), await projectToPage(page, [0.3, 0.05, 0.7])];
  const sendTouch = await createTouchSender(page);
  // Sent together, so that a loaded machine cannot turn the start of the drag into a long press.
  await Promise.all([sendTouch('touchStart', from), sendTouch('touchMove', to), sendTouch('touchEnd')]);
  await runRefreshes(page, 3, 30);
  await expectMarkerAt('B', [0.3, 0.05, 0.7]);
  await page.mouse.move(to.x, to.y);
  await page.mouse.down();
  await expect(page.getByTestId('probe-B')).toHaveCount(0);
  await page.mouse.up();
  await runRefreshes(page, 3, 30);
  expect((await readControls(page)).probes.map(({ id }) => id)).toEqual([0, 2]);
});

test('a mouse drag orbits, and the wheel and a pinch zoom, without using the tool', async ({ page }) => {
  await openScriptedLab(page, 'scene=still&cameraYaw=0&cameraPitch=0');
  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 4 });
  await page.mouse.up();
  expect((await readControls(page)).camera).toMatchObject({ yaw: expect.closeTo(-0.8), pitch: expect.closeTo(0.4) });
  await page.mouse.wheel(0, -100);
  await expect.poll(async () => (await readControls(page)).camera.zoom).toBeGreaterThan(1.1);

  await page.getByRole('radio', { name: 'Stir' }).click();
  const sendTouch = await createTouchSender(page);
  for (const spread of [30, 40, 50, 60, 70, 80]) {
    await sendTouch(
      spread === 30 ? 'touchStart' : 'touchMove',
      { x: 180 - spread, y: 300 },
      { x: 180 + spread, y: 300 },
    );
  }
  await sendTouch('touchEnd');
  await runRefreshes(page, 3, 30);
  const { camera, probes, usedTools } = await readControls(page);
  expect(camera.zoom).toBeGreaterThan(1.3);
  expect([probes, usedTools]).toEqual([[], ['orbit']]);
});
