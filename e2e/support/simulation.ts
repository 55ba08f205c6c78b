import { expect, type Page } from '@playwright/test';
import type { SimulationControls, SimulationReadouts } from '../../src/features/simulation/controllerTypes';
import { getProjection } from '../../src/features/simulation/input/viewGeometry';
import { projectPosition } from '../../src/model/camera';
import { selectLowQuality } from './lab';

/** Reads the controller from the view's React props, for values that the screen shows only as a picture. */
export function readSimulationState(page: Page): Promise<SimulationReadouts & { controls: SimulationControls }> {
  return page.getByTestId('simulation-view').evaluate((element) => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (!fiber.memoizedProps?.controller) fiber = fiber.return;
    const { controls, readouts } = fiber.memoizedProps.controller;
    return { ...readouts.getState(), controls: controls.getState() };
  });
}

export async function readMeasurements(page: Page) {
  return (await readSimulationState(page)).measurements[0];
}

/** Where a position in m appears in the Lab, whose view starts at the page's corner. */
export async function projectToPage(page: Page, position) {
  return projectPosition(getProjection((await readSimulationState(page)).controls), position);
}

/** Runs `count` refreshes of the scripted display, and yields to the page after each. */
export function runRefreshes(page: Page, count: number, refreshRate: number) {
  return page.evaluate(
    async ({ count, refreshRate }) => {
      scriptedClock.refreshRate = refreshRate;
      for (let index = 0; index < count; index++) {
        scriptedClock.runRefresh();
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
    { count, refreshRate },
  );
}

/** Runs slow frames, which draw least per step, until the simulated time has reached `time` s. */
export async function runUntilTime(page: Page, time: number) {
  while ((await readMeasurements(page)).time < time) await runRefreshes(page, 1, 8);
}

export async function runUntilLoaded(page: Page) {
  await expect(async () => {
    await runRefreshes(page, 1, 60);
    expect((await readSimulationState(page)).measurements).toHaveLength(1);
  }).toPass({ intervals: [20], timeout: 240_000 });
}

/** Opens the dev export's Lab on the scripted clock, playing at t = 0. */
export async function openScriptedLab(page: Page, query: string) {
  await selectLowQuality(page);
  await page.goto(`/lab?clock=scripted&${query}`);
  await runUntilLoaded(page);
}

/** Counts calls of WebGL2 methods from the next navigation on. Returns a function that reads the counts. */
export async function countGlCalls(page: Page, methods: string[]) {
  await page.addInitScript((names) => {
    const counts = Object.fromEntries(names.map((name) => [name, 0]));
    Object.assign(window, { glCallCounts: counts });
    for (const name of names) {
      const original = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...args) {
        counts[name]++;
        return original.apply(this, args);
      };
    }
  }, methods);
  return () => page.evaluate(() => Reflect.get(window, 'glCallCounts') as Record<string, number>);
}

/** Counts vibrations from the next navigation on. Returns a function that reads the count. */
export async function countHapticTicks(page: Page) {
  await page.addInitScript(() => {
    Object.assign(window, { tickCount: 0 });
    navigator.vibrate = () => Reflect.set(window, 'tickCount', Reflect.get(window, 'tickCount') + 1);
  });
  return () => page.evaluate(() => Reflect.get(window, 'tickCount') as number);
}

export function waitForAnimationFrames(page: Page, count: number) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, count);
}
