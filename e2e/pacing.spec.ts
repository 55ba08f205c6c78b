import { expect, test } from './support/fixtures';
import { getButton, pauseSimulation } from './support/lab';
import {
  countGlCalls,
  openScriptedLab,
  readMeasurements,
  readSimulationState,
  runRefreshes,
  runUntilLoaded,
} from './support/simulation';

test.use({ entryPoint: 'dev' });

test('30, 60 and 120 Hz displays give the same simulated time, within one dt', async ({ page }) => {
  // dt shrinks within each frame until the column hits the far wall, and grows again afterwards.
  // The readings lie on both sides of the impact: during it, 16 steps do not fill a 30 Hz frame.
  await openScriptedLab(page, 'scene=dam');
  await pauseSimulation(page);
  const results = [];
  for (const refreshRate of [30, 60, 120]) {
    await getButton(page, 'Reset').click();
    await runRefreshes(page, 2, 60);
    const readings = [];
    for (const duration of [0.3, 0.2]) {
      await getButton(page, 'Play').click();
      await runRefreshes(page, Math.round(duration * refreshRate), refreshRate);
      await pauseSimulation(page);
      readings.push(await readMeasurements(page));
    }
    results.push(readings);
  }
  results[0].forEach(({ time, timeStep }, index) => {
    expect(timeStep).toBeLessThan(0.008);
    expect(Math.abs(time - [0.3, 0.5][index])).toBeLessThan(1 / 60);
    const stepCounts = results.map((readings) => readings[index].stepCount);
    expect(Math.max(...stepCounts) - Math.min(...stepCounts)).toBeLessThanOrEqual(1);
  });
});

test('half speed halves the simulated time per frame when frames are slow', async ({ page }) => {
  await openScriptedLab(page, 'scene=still');
  const measureAdvance = async () => {
    await runRefreshes(page, 2, 2);
    const { time } = await readMeasurements(page);
    await runRefreshes(page, 3, 2);
    return (await readMeasurements(page)).time - time;
  };
  await runRefreshes(page, 7, 2);
  const fullSpeedAdvance = await measureAdvance();
  expect(fullSpeedAdvance).toBeLessThan(1);
  await expect(page.getByTestId('real-time-factor')).toContainText((fullSpeedAdvance / 1.5).toFixed(2));
  await expect(page.getByRole('alert').filter({ hasText: 'running the simulation slowly' })).toBeVisible();
  await expect(getButton(page, 'Lower quality')).toHaveCount(0);
  await getButton(page, 'Speed 1×').click();
  expect((await measureAdvance()) / fullSpeedAdvance).toBeCloseTo(0.5, 1);
});

test('a paused view is drawn once more, and then only when it changes', async ({ page }) => {
  const readCounts = await countGlCalls(page, ['drawArrays', 'readPixels']);
  await openScriptedLab(page, 'scene=dam&tracers=true&showVel=true&colorMode=speed');
  await runRefreshes(page, 3, 60);
  await pauseSimulation(page);
  await runRefreshes(page, 30, 60);
  const settledCounts = await readCounts();
  await page.getByRole('radio', { name: 'Stir' }).click();
  await runRefreshes(page, 120, 60);
  expect(await readCounts()).toEqual(settledCounts);
  expect(await page.evaluate(() => scriptedClock.hasFrameRequest)).toBe(false);
  await getButton(page, 'Step').click();
  await runRefreshes(page, 1, 60);
  expect((await readCounts()).readPixels).toBe(settledCounts.readPixels + 1);
});

test('the slow-frame toast lowers the quality, and the previous grid leaves no GL object', async ({ page }) => {
  const kinds = ['Texture', 'Framebuffer', 'Program'];
  const readCounts = await countGlCalls(
    page,
    kinds.flatMap((kind) => [`create${kind}`, `delete${kind}`]),
  );
  await page.goto('/settings?clock=scripted');
  await page.getByRole('radio', { name: /^Medium/ }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open the Lab').click();
  await runUntilLoaded(page);
  expect((await readSimulationState(page)).gridSize).toBe(48);
  await runRefreshes(page, 4, 1);
  const mediumCounts = await readCounts();
  await getButton(page, 'Lower quality').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  const counts = await readCounts();
  for (const kind of kinds) expect(counts[`delete${kind}`], kind).toBe(mediumCounts[`create${kind}`]);
  await runUntilLoaded(page);
  expect((await readSimulationState(page)).gridSize).toBe(32);
});
