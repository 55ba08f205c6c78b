import { expect, test } from './support/fixtures';
import { getButton, openLab, readNumber, selectLowQuality, waitForSimulatedTime } from './support/lab';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 11: Term Detail to Lab', async ({ page }) => {
  await openLab(page, { scene: 'still' });
  await getButton(page, 'Add probe').click();
  await getButton(page, 'Viscosity term').click();
  await getButton(page, 'Try it').click();

  await expect(getButton(page, 'Scene: Flow Past Sphere')).toBeVisible();
  await expect(page.getByTestId('highlighted-term')).toHaveText('Viscosity');
  await expect.poll(() => readNumber(page, 'term-viscosity-magnitude')).toBeGreaterThan(0.5);
  await expect
    .poll(async () => (await page.getByTestId('probe-A-arrow-viscosity').boundingBox()).width)
    .toBeGreaterThan(25);
  await expect(page.getByTestId('simulation-view')).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Fluid Lab')).toBeVisible();
});

test('"Try it" repeats its text in the Lab, and starts with its own arrow scale', async ({ page }) => {
  await openLab(page, { scene: 'still', gravity: 15 });
  await getButton(page, 'Add probe').click();
  await expect(page.getByTestId('arrow-scale')).toHaveText('15 m/s²');
  await getButton(page, 'Pressure term').click();
  await getButton(page, 'Try it').click();
  await expect(page.getByTestId('arrow-scale')).toHaveText('10 m/s²');

  await getButton(page, 'Pressure experiment').click();
  await expect(page.getByRole('dialog')).toContainText('Two probes sit in still water');
  await getButton(page, 'Stop highlighting').click();
  await expect(page.getByTestId('highlighted-term')).toBeHidden();
});

test('Term Detail and back keeps the water, the probes and the keyboard focus', async ({ page }) => {
  const readState = () =>
    Promise.all(
      ['step-count', 'probe-position', 'probe-pressure', 'probe-speed'].map((testId) =>
        page.getByTestId(testId).innerText(),
      ),
    );
  await selectLowQuality(page);
  await page.goto('/terms/dudt');
  await getButton(page, 'Try it').click();
  // This experiment pauses by itself, with the water in motion.
  await waitForSimulatedTime(page, 0.05);
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await readNumber(page, 'probe-speed')).toBeGreaterThan(0.2);
  const expectedState = await readState();
  const [stepCount, speed] = [await readNumber(page, 'step-count'), await readNumber(page, 'probe-speed')];

  await getButton(page, 'Pressure term').click();
  await getButton(page, 'Divergence term').click();
  await expect(getHeading(page, 'Divergence')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await readState()).toEqual(expectedState);

  await expect(page).toHaveTitle('Lab · Fluid Lab');
  await page.keyboard.press('Tab');
  for (let visitCount = 0; visitCount < 2; visitCount++) {
    await expect(getButton(page, 'Viscosity term')).toBeFocused();
    await page.keyboard.press('Space');
    await expect(getHeading(page, 'Viscosity')).toBeVisible();
    await page.goBack();
  }

  await getButton(page, 'Step').click();
  await expect.poll(() => readNumber(page, 'step-count')).toBe(stepCount + 1);
  expect(await readNumber(page, 'probe-speed')).toBeGreaterThan(speed);
});

test('the equation on Home opens all six pages with their tab titles, and Back restores the focus', async ({
  page,
}) => {
  await page.goto('/');
  for (const name of ['Time change', 'Advection', 'Pressure', 'Viscosity', 'Gravity', 'Divergence']) {
    await getButton(page, `${name} term`).click();
    await expect(getHeading(page, name)).toBeVisible();
    await expect(page.getByRole('img', { name: /\w/ })).toBeVisible();
    await expect(getButton(page, 'Try it')).toBeInViewport();
    await expect(page).toHaveTitle(`${name} · Fluid Lab`);
    await getButton(page, 'Back').click();
    await expect(page).toHaveTitle('Fluid Lab');
    await expect(getButton(page, `${name} term`)).toBeFocused();
  }
});
