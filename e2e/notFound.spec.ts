import { expect, test } from './support/fixtures';
import { getButton } from './support/lab';

for (const [route, title] of [
  ['/missing', 'Page not found'],
  ['/lessons/missing', 'Lesson not found'],
  ['/terms/constructor', 'Term not found'],
]) {
  test(`${route} says "${title}" and leads to Home`, async ({ page }) => {
    await page.goto(route);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await getButton(page, 'Go to Home').click();
    await expect(getButton(page, 'Open the Lab')).toBeVisible();
  });
}

test('an unknown term key offers the terms that exist', async ({ page }) => {
  await page.goto('/terms/friction');
  await getButton(page, 'Viscosity term').click();
  await expect(page).toHaveURL('/terms/viscosity');
  await expect(getButton(page, 'Try it')).toBeVisible();
});

test('an unknown route in an unknown directory still finds the bundle', async ({ page, allowErrors }) => {
  allowErrors(/404/);
  await page.goto('/no/such/page/');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
