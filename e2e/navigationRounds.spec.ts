import { expect, test } from './support/fixtures';
import { measureGrowth } from './support/navigationRounds';

test.use({ entryPoint: 'dev' });

test('rounds of Lab, Term Detail, "Try it" and Home with quality changes leak nothing', async ({ page }) => {
  for (const { quantity, value } of await measureGrowth(page, 3)) expect.soft(value, quantity).toBe(0);
});
