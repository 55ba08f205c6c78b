import { expect, test } from './support/fixtures';
import { getButton } from './support/lab';
import { reloadAfterWrites, waitForWrites } from './support/storage';

const getHaptics = (page) => page.getByRole('switch', { name: 'Haptics' });
const getKeepAwake = (page) => page.getByRole('switch', { name: 'Keep screen awake while simulating' });
const getQuality = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
const getFailureToast = (page) => page.getByText("Couldn't save — try again");
const getNotice = (page) => page.getByTestId('storage-notice').filter({ visible: true });

test('settings survive a reload, and "Reset progress" clears only the lessons', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Settings').click();
  for (const control of [getQuality(page, 'Low'), getHaptics(page), getKeepAwake(page)]) await control.click();
  await getButton(page, 'Back').click();
  await page.getByTestId('lesson-swirl').click();
  await page.getByRole('radio').first().click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('lesson-swirl')).toContainText('In progress');

  await getButton(page, 'Settings').click();
  await getButton(page, 'Reset progress').click();
  await getButton(page, 'Reset').click();
  await expect(page.getByText('Lesson progress reset')).toBeVisible();
  await reloadAfterWrites(page);
  await expect(getQuality(page, 'Low')).toBeChecked();
  await expect(getHaptics(page)).not.toBeChecked();
  await expect(getKeepAwake(page)).not.toBeChecked();
  await expect(page.getByTestId('lesson-swirl')).toContainText('Not started');
});

test('a second tab asks before discarding its changes, and merges them once the first has closed', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await getQuality(page, 'High').click();
  await waitForWrites(page);

  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(getNotice(secondPage)).toContainText('another tab');
  await getHaptics(secondPage).click();
  await expect(getFailureToast(secondPage)).toBeVisible();
  await expect(getHaptics(secondPage)).not.toBeChecked();
  secondPage.once('dialog', (dialog) => void dialog.dismiss());
  await Promise.all([secondPage.waitForEvent('dialog'), secondPage.close({ runBeforeUnload: true })]);

  await page.close();
  await getKeepAwake(secondPage).click();
  await reloadAfterWrites(secondPage);
  await expect(getQuality(secondPage, 'High')).toBeChecked();
  await expect(getHaptics(secondPage)).not.toBeChecked();
});

test('a reload during a write leaves the previous data, and the next write succeeds', async ({ page }) => {
  await page.goto('/settings');
  await getQuality(page, 'High').click();
  await waitForWrites(page);

  // Halts SQLite's worker just after it has written the new value to the database file, with the journal still in place.
  await page.workers()[0].evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
      const byteCount = write.call(this, bytes, options);
      if (!new TextDecoder().decode(bytes).includes('"medium"')) return byteCount;
      console.log('halted');
      for (;;);
    };
  });
  const haltEvent = page.waitForEvent('console', (message) => message.text() === 'halted');
  await getQuality(page, 'Medium').click();
  await haltEvent;
  await page.reload();

  await expect(getQuality(page, 'High')).toBeChecked();
  await getHaptics(page).click();
  await reloadAfterWrites(page);
  await expect(getHaptics(page)).not.toBeChecked();
});

test('a write that exceeds the browser quota is stored by "Try again" once there is space', async ({
  page,
  baseURL,
}) => {
  const session = await page.context().newCDPSession(page);
  await page.goto('/settings');
  await getQuality(page, 'High').click();
  await waitForWrites(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // An open file keeps the space that it has reserved.
  await page.reload();
  await expect(getQuality(page, 'High')).toBeChecked();
  await getHaptics(page).click();
  await expect(getFailureToast(page)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await getButton(page, 'Try again').click();
  await reloadAfterWrites(page);
  await expect(getHaptics(page)).not.toBeChecked();
});

test.describe('with an injected fault', () => {
  test.use({ entryPoint: 'dev' });

  test('refused storage leaves the app usable, with its state in memory', async ({ page }) => {
    await page.goto('/?storage=refused');
    await expect(getNotice(page)).toBeVisible();
    await getButton(page, 'Settings').click();
    await getHaptics(page).click();
    await expect(getFailureToast(page)).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    await expect(getHaptics(page)).not.toBeChecked();
  });

  test('a write to full storage shows the toast, and is retried at the next write', async ({ page }) => {
    await page.goto('/settings?storage=full');
    // This hint appears once the database has loaded.
    await page.getByText('picks one to suit this device').waitFor();
    await getHaptics(page).click();
    await expect(getFailureToast(page)).toBeVisible();
    await expect(getNotice(page)).toContainText('Free some space');
    await getKeepAwake(page).click();
    await reloadAfterWrites(page);
    await expect(getHaptics(page)).not.toBeChecked();
    await expect(getKeepAwake(page)).not.toBeChecked();
  });

  test('a corrupt row in each table is skipped and logged, and the other rows load', async ({ page }) => {
    const loggedTables = [];
    page.on('console', (message) =>
      loggedTables.push(...(/^Skipped corrupt (\w+)/.exec(message.text())?.slice(1) ?? [])),
    );
    await page.goto('/settings');
    await getQuality(page, 'High').click();
    await waitForWrites(page);

    await page.goto('/settings?storage=corrupt');
    await expect(getQuality(page, 'High')).toBeChecked();
    await expect(getHaptics(page)).toBeChecked();
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('lesson-swirl')).toContainText('Not started');
    await getButton(page, 'Saved Setups').click();
    await expect(page.getByText('No saved setups yet')).toBeVisible();
    expect(loggedTables.sort()).toEqual(['lesson_progress', 'saved_setups', 'settings']);
  });

  test('a database from a newer version is reported and accepts no write', async ({ page }) => {
    await page.goto('/settings?storage=newer');
    await expect(getNotice(page)).toContainText('newer version');
    await getHaptics(page).click();
    await expect(getFailureToast(page)).toBeVisible();
  });
});
