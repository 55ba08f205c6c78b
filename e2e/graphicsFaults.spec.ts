import { expect, test } from './support/fixtures';
import { getButton, openLab, pauseSimulation, readNumber, selectLowQuality, waitForReadout } from './support/lab';
import { openScriptedLab, readSimulationState, runRefreshes } from './support/simulation';

const FAILURE_MESSAGE = "This device can't run the simulation";

async function expectFallback(page) {
  await expect(page.getByText(FAILURE_MESSAGE, { exact: true })).toBeVisible({ timeout: 240_000 });
  await expect(page.getByTestId('fluid-volume')).not.toContainText(/\d/);
  await getButton(page, 'Back').click();
  await getButton(page, 'Viscosity term').click();
  await expect(getButton(page, 'Try it')).toBeVisible();
}

for (const [name, blockedTypes] of Object.entries({ 'no WebGL': 'webgl', 'WebGL 1 only': 'webgl2' })) {
  test(`a browser with ${name} gets the fallback, and Term Detail still opens`, async ({ page, allowErrors }) => {
    allowErrors(/Browser does not support WebGL|Invariant Violation/);
    await page.addInitScript((pattern) => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (type, options) {
        return type.includes(pattern) ? null : getContext.call(this, type, options);
      };
    }, blockedTypes);
    await page.goto('/lab');
    await expectFallback(page);
  });
}

test.describe('with a graphics stand-in', () => {
  test.use({ entryPoint: 'dev' });

  for (const fault of ['noFloatExtensions', 'emptyReadback', 'destroyed']) {
    test(`${fault} gets the fallback, and Term Detail still opens`, async ({ page }) => {
      if (fault === 'destroyed') await selectLowQuality(page);
      await page.goto(`/lab?scene=still&graphics=${fault}`);
      await expectFallback(page);
    });
  }

  for (const fault of ['noFloat', 'noHalfFloat']) {
    test(`${fault} still runs, as the other float extension is enough`, async ({ page }) => {
      await openLab(page, { scene: 'still', graphics: fault });
      expect(await readNumber(page, 'fluid-volume')).toBe(600);
    });
  }

  test('a non-finite field resets the scene with a message, and shows no wrong number', async ({ page }) => {
    await openScriptedLab(page, 'scene=still&gravity=3.71');
    await page.keyboard.press('p');
    await runRefreshes(page, 4, 8);
    const before = await readSimulationState(page);
    const published = await page.evaluateHandle(() => {
      const measurements = [];
      simulationController.subscribeToMeasurements(([first]) => measurements.push(first));
      return measurements;
    });
    // One step under this gravity overflows the 32-bit fields on the GPU.
    for (const gravity of [1e30, 3.71]) {
      await page.evaluate((value) => simulationController.setParameters({ gravity: [value, -value, 0] }), gravity);
      await runRefreshes(page, 1, 60);
    }
    await expect(page.getByRole('alert').filter({ hasText: 'became unstable' })).toBeVisible();
    await runRefreshes(page, 3, 8);
    const measurements = await published.jsonValue();
    expect(measurements.map(({ time }) => time)).toContain(0);
    expect(measurements.at(-1).time).toBeGreaterThan(0);
    for (const { volume, maxSpeed } of measurements)
      expect([volume, maxSpeed < 2]).toEqual([expect.closeTo(0.6), true]);
    const { resetCount, probes } = before.controls;
    expect((await readSimulationState(page)).controls).toMatchObject({ resetCount: resetCount + 1, probes });
    await expect(page.getByTestId('probe-speed')).toContainText(/\d/);
  });

  test("the Lab obeys expo-gl's rules with every overlay and tool", async ({ page }) => {
    const failures = [];
    page.on('console', (message) => message.text().startsWith('graphics failed') && failures.push(message.text()));
    const overlays = { colorMode: 'vorticity', showVel: true, showPress: true, tracers: true, termField: 'advection' };
    const expectSteps = async () => {
      expect(failures).toEqual([]);
      await waitForReadout(page, 'step-count', (await readNumber(page, 'step-count')) + 5);
    };
    await openLab(page, { scene: 'stir', graphics: 'strict', motion: 'rocking', tilt: true, speed: 0.5, ...overlays });
    for (const tool of ['Stir', 'Pour', 'Orbit']) {
      await page.getByRole('radio', { name: tool }).click();
      await page.mouse.move(120, 380);
      await page.mouse.down();
      await page.mouse.move(160, 380);
      await expectSteps();
      await page.mouse.up();
    }
    await pauseSimulation(page);
    await page.keyboard.press('p');
    await expect(page.getByTestId('probe-speed')).toContainText(/\d/);
    await page.setViewportSize({ width: 380, height: 600 });
    await getButton(page, 'Reset').click();
    await getButton(page, 'Step').click();
    await expect(page.getByTestId('step-count')).toHaveText('1');
    expect(failures).toEqual([]);
  });
});
