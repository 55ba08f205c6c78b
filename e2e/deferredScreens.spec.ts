import { expect, test } from './support/fixtures';
import { getButton } from './support/lab';

test('Home and Settings work without the engine, and a failed download of it can be retried', async ({
  page,
  allowErrors,
}) => {
  allowErrors(/net::ERR_FAILED/);
  await page.route('**/simulationScreens-*.js', (route) => route.abort());
  await page.goto('/');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Test this device').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Start test')).toBeVisible();
});
