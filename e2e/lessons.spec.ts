import { checkLessonClaims } from '../harness/validation/lessons/claims';
import { continueToStep, expectStep, getLessonCard, readResults, submitPrediction } from './lessonSteps';
import { expect, test } from './support/fixtures';
import { getButton, readNumber, selectLowQuality, waitForSimulatedTime } from './support/lab';
import { reloadAfterWrites } from './support/storage';

test.beforeEach(async ({ page }) => {
  await selectLowQuality(page);
  await page.goto('/');
});

test('Acceptance check 6: lesson resume', async ({ page }) => {
  await getLessonCard(page, 'swirl').click();
  await submitPrediction(page, 1);
  await getButton(page, 'Back').click();
  await expect(getLessonCard(page, 'swirl')).toContainText('In progress');

  await reloadAfterWrites(page);
  await expect(getLessonCard(page, 'swirl')).toContainText('In progress');
  await getLessonCard(page, 'swirl').click();
  await expectStep(page, 2);
  await getButton(page, 'Go to Predict').click();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
});

test('Acceptance check 7: prediction required', async ({ page }) => {
  await getLessonCard(page, 'hydrostatic').click();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await getButton(page, 'Continue').click({ force: true });
  await expectStep(page, 1);
  await page.getByRole('radio').first().click();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 10: works offline, and each lesson measures what its text claims', async ({
    page,
    context,
    baseURL,
  }) => {
    test.setTimeout(1_200_000);
    const requestUrls = [];
    context.on('request', (request) => requestUrls.push(request.url()));
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();

    for (const lessonId of ['swirl', 'hydrostatic', 'sphere', 'incompressible'] as const) {
      await test.step(lessonId, async () => {
        await getLessonCard(page, lessonId).click();
        await submitPrediction(page, 1);
        await waitForSimulatedTime(page, 0.01);
        await continueToStep(page, 3);
        await waitForSimulatedTime(page, 0.01);
        await continueToStep(page, 4);
        await expect(page.getByTestId('verdict')).toContainText(lessonId === 'hydrostatic' ? 'was right' : 'was wrong');
        const checks = checkLessonClaims(lessonId, await readResults(page));
        expect.soft(checks.filter((check) => !check.isPassed)).toEqual([]);
        await getButton(page, 'Finish').click();
        await expect(getLessonCard(page, lessonId)).toContainText('Completed');
      });
    }
    expect(requestUrls.length).toBeGreaterThan(0);
    expect(requestUrls.filter((url) => new URL(url).origin !== new URL(baseURL).origin)).toEqual([]);
  });
});

test('a lesson plays every step in one GL view, and its results survive a lost context and a reload', async ({
  page,
}) => {
  const loseContext = () =>
    page
      .locator('canvas')
      .evaluate((canvas: HTMLCanvasElement) =>
        canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
      );
  await getLessonCard(page, 'incompressible').click();
  const canvas = await page.locator('canvas').elementHandle();

  await submitPrediction(page, 0);
  await getButton(page, 'Speed 0.1×').click();
  await waitForSimulatedTime(page, 0.4);
  await expect(page.getByTestId('current-caption')).toContainText('vanished');
  await getButton(page, 'Speed 1×').click();
  await getButton(page, 'Replay').click();
  await expect(page.getByTestId('current-caption')).not.toContainText('vanished');

  await continueToStep(page, 3);
  await waitForSimulatedTime(page, 0.01);
  expect(await canvas.evaluate((element) => element.isConnected)).toBe(true);
  await getButton(page, 'Step').click();
  await loseContext();
  await expect(page.getByText('The graphics were interrupted')).toBeVisible();
  await getButton(page, 'Speed 0.1×').click();
  await getButton(page, 'Play').click();
  await waitForSimulatedTime(page, 0.4);
  expect(await readNumber(page, 'lesson-value', 0)).toBe(100);
  const offVolume = await readNumber(page, 'lesson-value', 1);

  await continueToStep(page, 4);
  const results = await readResults(page);
  expect(results.offVolume).toBe(offVolume / 100);
  await reloadAfterWrites(page);
  await expectStep(page, 4);
  expect(await readResults(page)).toEqual(results);

  await getButton(page, 'Open in the Lab').click();
  await expect(page).toHaveURL(/\/lab/);
  await getButton(page, 'Back').click();
  await getLessonCard(page, 'incompressible').click();
  await getButton(page, 'Start again').click();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(getLessonCard(page, 'incompressible')).toContainText('Completed');
});

test('without WebGL a lesson can still be read, and shows no measurement', async ({ page, allowErrors }) => {
  allowErrors(/Browser does not support WebGL|Invariant Violation/);
  await page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await getLessonCard(page, 'swirl').click();
  await expect(page.getByText("This device can't run the simulation")).toBeVisible();
  await submitPrediction(page, 2);
  await continueToStep(page, 3);
  await expect(page.getByTestId('lesson-value')).toHaveText(['–', '–']);
  await continueToStep(page, 4);
  await expect(page.getByTestId('verdict')).toContainText('was right');
  await expect(page.getByText('Viscosity is friction inside the liquid')).toBeAttached();
  await expect(page.getByTestId(/^result-/)).toHaveText(['…']);
});
