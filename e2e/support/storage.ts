import { expect, type Page } from '@playwright/test';

/** The app cancels `beforeunload` until the database holds every change. */
export async function waitForWrites(page: Page) {
  await expect
    .poll(() => page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true }))))
    .toBe(true);
}

export async function reloadAfterWrites(page: Page) {
  await waitForWrites(page);
  await page.reload();
}

/** Requires the Lab's drawer to be open. */
export async function saveSetup(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save setup', exact: true }).click();
  await page.getByRole('textbox', { name: 'Setup name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
