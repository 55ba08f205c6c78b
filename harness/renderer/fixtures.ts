import { test as baseTest, type JSHandle, type Page } from '@playwright/test';
import { openModulePage } from '../browser/modulePage';
import type * as RendererPage from './rendererPage';
import type { SceneRun, SceneSetup } from './sceneRun';

declare const pageModule: typeof RendererPage;

interface TestFixtures {
  /** Starts a simulation with a view in the page, and disposes both after the test. */
  startRun: (setup: SceneSetup) => Promise<JSHandle<SceneRun>>;
}

/** All renderer tests share one page, and so one compilation of each shader. */
export const test = baseTest.extend<TestFixtures, { rendererPage: Page }>({
  rendererPage: [
    async ({ browser }, provideFixture) => {
      const { page } = await openModulePage(browser, require.resolve('./rendererPage'));
      await provideFixture(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  startRun: async ({ rendererPage }, provideFixture) => {
    const handles: JSHandle<SceneRun>[] = [];
    await provideFixture(async (setup) => {
      const handle = await rendererPage.evaluateHandle((value) => pageModule.startRun(value), setup);
      handles.push(handle);
      return handle;
    });
    for (const handle of handles) await handle.evaluate((run) => run.dispose());
  },
});
