import { readFileSync } from 'node:fs';
import { DENSITY } from '../src/model/physics';
import { formatSharedLink } from '../src/model/sharedLink';
import { DEFAULT_SIM_PARAMS } from '../src/model/simParams';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openLab,
  pauseSimulation,
  readNumber,
  selectLowQuality,
  waitForReadout,
  waitForSimulatedTime,
} from './support/lab';

async function placeProbe(page, letter, coordinates) {
  for (const [axis, text] of Object.entries(coordinates)) {
    await page.getByRole('textbox', { name: `Probe ${letter}, ${axis}` }).fill(text);
  }
  await getButton(page, `Place probe ${letter}`).click();
}

async function exportCsv(page, delimiter = ',') {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export CSV').click()]);
  const lines = readFileSync(await download.path(), 'utf8')
    .trimEnd()
    .split('\r\n');
  const [headers, ...records] = lines.map((line) => line.split(delimiter));
  const rows = records.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [headers[index], parseFloat(cell.replace(',', '.'))])),
  );
  return { name: download.suggestedFilename(), headers, rows };
}

function expectWithin(measured, expected, tolerance) {
  expect(Math.abs(measured / expected - 1), `${measured} against ${expected}`).toBeLessThan(tolerance);
}

test('a student opens a shared link, places two probes by coordinates, and recovers g from the CSV', async ({
  page,
}) => {
  const params = { ...DEFAULT_SIM_PARAMS, scene: 'still', gravity: 3.71 };
  await selectLowQuality(page);
  await page.goto(formatSharedLink('/lab', { params, cameraYaw: -0.7, cameraPitch: 0.2, cameraZoom: 1 }));
  await waitForReadout(page, 'step-count', 1);
  await pauseSimulation(page);
  await getButton(page, 'Instruments').click();
  await placeProbe(page, 'A', { x: '0.3', y: '0.1', z: '0.4' });
  await placeProbe(page, 'B', { y: '45 cm' });
  await getButton(page, 'Reset').click();
  await expect.poll(() => readNumber(page, 'step-count')).toBe(0);
  await getButton(page, 'Play').click();
  await waitForSimulatedTime(page, 0.6);
  await pauseSimulation(page);

  const { name, headers, rows } = await exportCsv(page);
  expect([name, headers[0]]).toEqual(['fluid-lab-still-graph.csv', 'time (s)']);
  expect(rows.length).toBeGreaterThanOrEqual(3);
  expect(rows[0]).toMatchObject({ 'time (s)': 0, 'A y (m)': 0.1, 'B x (m)': 0.3, 'B y (m)': 0.45 });
  expect(rows.at(-1)['time (s)']).toBeCloseTo(await readNumber(page, 'simulated-time'), 1.9);
  for (const row of rows) {
    const pressureDifference = row['A pressure (Pa)'] - row['B pressure (Pa)'];
    expectWithin(pressureDifference / (DENSITY * (row['B y (m)'] - row['A y (m)'])), params.gravity, 0.02);
  }
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('the stream speed sets the profile upstream of the sphere, whose buoyancy is ρgV', async ({ page }) => {
    await openLab(page, { scene: 'sphere', tracers: false });
    await pauseSimulation(page);
    await getButton(page, 'Instruments').click();
    await page.getByRole('textbox', { name: 'Stream speed value' }).fill('1,2');
    await page.keyboard.press('Enter');
    await getButton(page, 'Reset').click();
    await expect.poll(() => readNumber(page, 'step-count')).toBe(0);
    await getButton(page, 'Step').click();
    await waitForReadout(page, 'step-count', 1);
    const latest = (await exportCsv(page, ';')).rows.at(-1);
    expectWithin(latest['buoyancy (N)'], latest['buoyancy theory (N)'], 0.05);

    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('radio', { name: 'Along x' }).click();
    await expect(page.getByTestId('instrument-graph')).toContainText('Position x');
    // Eight of the 33 points lie inside the sphere.
    await expect(page.getByTestId('instrument-graph').locator('circle')).toHaveCount(25);
    const { rows } = await exportCsv(page, ';');
    expect(rows).toHaveLength(33);
    expectWithin(rows[0]['speed (m/s)'], 1.2, 0.02);
    for (const row of rows.slice(0, 5)) expectWithin(row['speed (m/s)'], row['speed theory (m/s)'], 0.1);

    await getButton(page, 'Close the instruments').click();
    await expect(page.getByRole('tabpanel')).toHaveCount(0);
  });
});
