import { expect, test } from './support/fixtures';
import { getButton, parseReadout } from './support/lab';
import { countGlCalls, waitForAnimationFrames } from './support/simulation';

/** Bounds the whole device test on a loaded software rasterizer, in ms. */
const DEVICE_TEST_TIMEOUT = 600_000;

test.use({ entryPoint: 'dev', permissions: ['clipboard-read', 'clipboard-write'] });

async function readValue(page, entryKey, column) {
  return parseReadout(await page.getByTestId(`device-test-${entryKey}`).getByTestId(column).first().innerText());
}

async function shareReport(page) {
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await getButton(page, 'Share report').click();
  await expect(page.getByText('Report copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('the device test passes behind the strict context, recommends a quality and shares its report', async ({
  page,
}) => {
  test.setTimeout(DEVICE_TEST_TIMEOUT);
  await page.goto('/settings?graphics=strict');
  await getButton(page, 'Test this device').click();
  await getButton(page, 'Start test').click();
  await expect(getButton(page, 'Test again')).toBeVisible({ timeout: DEVICE_TEST_TIMEOUT });

  const report = await shareReport(page);
  expect(report).toContain('The water comes out right on this device');
  expect(report.match(/: Passed$/gm)).toHaveLength(4);
  const expectedPeriod = (2 * Math.PI) / Math.sqrt(9.81 * Math.PI * Math.tanh(Math.PI / 2));
  const period = await readValue(page, 'sloshing', 'measured');
  expect(await readValue(page, 'sloshing', 'expected')).toBeCloseTo(expectedPeriod, 3);
  expect(Math.abs(period / expectedPeriod - 1)).toBeLessThan(0.01);
  expect(report).toContain(`Period: ${period}`);

  let expectedQuality = 'Low';
  for (const quality of ['Medium', 'High']) {
    const stepTime = await readValue(page, quality.toLowerCase(), 'measured');
    expect(stepTime).toBeGreaterThan(0);
    if (stepTime <= (await readValue(page, quality.toLowerCase(), 'expected'))) expectedQuality = quality;
  }
  await getButton(page, `Use ${expectedQuality} quality`).click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: expectedQuality })).toBeChecked();
});

test('Cancel and Back stop the device test, and it can start again', async ({ page }) => {
  const readCounts = await countGlCalls(page, ['drawArrays', 'readPixels']);
  await page.goto('/device-test');
  for (const buttonName of ['Cancel', 'Back']) {
    const { readPixels: initialCount } = await readCounts();
    await getButton(page, 'Start test').click();
    await expect.poll(async () => (await readCounts()).readPixels).toBeGreaterThan(initialCount + 3);
    await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
    await getButton(page, buttonName).click();
    await expect(page.locator('canvas')).toHaveCount(0);
    const counts = await readCounts();
    await waitForAnimationFrames(page, 20);
    expect(await readCounts()).toEqual(counts);
    await expect(getButton(page, 'Share report')).toBeHidden();
  }
});

for (const [graphics, message, cause] of [
  ['noFloatExtensions', "This device can't run the simulation", 'EXT_color_buffer'],
  ['destroyed', 'The graphics were interrupted, so the test stopped.', 'context is lost'],
]) {
  test(`the device test reports the cause of the fault ${graphics}`, async ({ page }) => {
    await page.goto(`/device-test?graphics=${graphics}`);
    await getButton(page, 'Start test').click();
    await expect(page.getByText(message)).toBeVisible();
    const report = await shareReport(page);
    expect(report).toContain(cause);
    expect(report).not.toContain('Recommended quality');
  });
}
