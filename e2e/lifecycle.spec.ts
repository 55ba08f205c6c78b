import { expect, test } from './support/fixtures';
import { getButton, openLab, pauseSimulation, readNumber, waitForReadout } from './support/lab';
import { countGlCalls, countHapticTicks, readSimulationState, waitForAnimationFrames } from './support/simulation';

test.use({ entryPoint: 'dev' });

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function countWakeLocks(page) {
  await page.addInitScript(() => {
    const locks = new Set();
    Object.assign(window, { wakeLocks: locks });
    navigator.wakeLock.request = () => {
      const lock = { release: () => locks.delete(lock) };
      locks.add(lock);
      return Promise.resolve(lock);
    };
  });
  return () => page.evaluate(() => Reflect.get(window, 'wakeLocks').size);
}

test('the loop and the wake lock stop in the background and under another screen', async ({ page }) => {
  const readCounts = await countGlCalls(page, ['drawArrays', 'readPixels']);
  const readLockCount = await countWakeLocks(page);
  const expectStopped = async () => {
    await expect.poll(readLockCount).toBe(0);
    const counts = await readCounts();
    await waitForAnimationFrames(page, 20);
    expect(await readCounts()).toEqual(counts);
  };
  await openLab(page, { scene: 'still', speed: 0.5 });
  await expect.poll(readLockCount).toBe(1);
  await setVisibility(page, 'hidden');
  await expectStopped();
  await setVisibility(page, 'visible');
  await waitForAnimationFrames(page, 5);
  expect(await readLockCount()).toBe(0);

  await page.keyboard.press('p');
  await getButton(page, 'Play').click();
  await expect.poll(readLockCount).toBe(1);
  await getButton(page, 'Gravity term').first().click();
  await expectStopped();
  const { measurements, controls } = await readSimulationState(page);
  await page.goBack();
  await waitForReadout(page, 'step-count', measurements[0].stepCount + 1);
  expect((await readSimulationState(page)).controls).toMatchObject({
    resetCount: controls.resetCount,
    probes: controls.probes,
  });
  await expect.poll(readLockCount).toBe(1);
});

test('a lost context is replaced, with the parameters and probes kept', async ({ page }) => {
  await openLab(page, { scene: 'still', gravity: 3.71 });
  await pauseSimulation(page);
  await page.keyboard.press('p');
  await expect(page.getByTestId('term-pressure-magnitude')).toContainText('3.71');
  await page
    .locator('canvas')
    .evaluate((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
  await expect(page.getByRole('alert').filter({ hasText: 'The graphics were interrupted' })).toBeVisible();
  await expect(page.getByTestId('step-count')).toHaveText('0');
  await expect(page.getByTestId('term-pressure-magnitude')).toContainText('3.71');
  await expect(page.locator('canvas')).toHaveCount(1);
  await getButton(page, 'Step').click();
  await expect.poll(() => readNumber(page, 'step-count')).toBe(1);
});

test('the first start measures the device, and obeys the haptics and keep-awake settings', async ({ page }) => {
  const readLockCount = await countWakeLocks(page);
  const readTickCount = await countHapticTicks(page);
  await page.goto('/settings');
  for (const name of [/^Haptics/, /^Keep screen awake/]) await page.getByRole('switch', { name }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open the Lab').click();
  await waitForReadout(page, 'step-count', 1);
  expect(await readLockCount()).toBe(0);
  await getButton(page, 'Step').click();
  expect(await readTickCount()).toBe(0);
  const { gridSize } = await readSimulationState(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: { 32: /^Low/, 48: /^Medium/, 64: /^High/ }[gridSize] })).toBeChecked();
});
