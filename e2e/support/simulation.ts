import { expect, type Page } from '@playwright/test';
import type { SimulationControls, SimulationReadouts } from '../../src/features/simulation/controllerTypes';
import { getProjection } from '../../src/features/simulation/input/viewGeometry';
import type { Camera } from '../../src/model/camera';
import { createProjection, projectPosition } from '../../src/model/projection';
import type { Vec3 } from '../../src/model/vector';
import { selectLowQuality } from './lab';

/** Reads the controller that the dev entry exposes, for values that the screen shows only as a picture. */
export async function readSimulationState(page: Page): Promise<SimulationReadouts & { controls: SimulationControls }> {
  await page.getByTestId('simulation-view').last().waitFor({ state: 'attached' });
  return page.evaluate(() => {
    const { controls, readouts } = simulationController;
    return { ...readouts.getState(), controls: controls.getState() };
  });
}

export async function readMeasurements(page: Page) {
  return (await readSimulationState(page)).measurements[0];
}

/** Where a position in m appears in the Lab, whose view starts at the page's corner. */
export async function projectToPage(page: Page, position: Vec3) {
  return projectPosition(getProjection((await readSimulationState(page)).controls), position);
}

async function readTankFrame(page: Page) {
  const frame = await page.getByTestId('tank-frame').boundingBox();
  if (!frame) throw new Error('tank-frame is not visible');
  return frame;
}

/** As `projectToPage` for a known camera, on either entry point. */
export async function projectIntoTankFrame(page: Page, camera: Camera, position: Vec3) {
  return projectPosition(createProjection(camera, await readTankFrame(page)), position);
}

/** Waits until the tank has moved into the space that the panels leave. */
export async function waitForFraming(page: Page) {
  await expect(async () => {
    const { height } = await readTankFrame(page);
    expect((await readSimulationState(page)).controls.frames[0]?.height).toBeCloseTo(height, -0.5);
  }).toPass({ timeout: 60_000 });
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
  while (((await readMeasurements(page))?.time ?? 0) < time) await runRefreshes(page, 1, 8);
}

/** Runs the frames that a paused view still requests. */
export async function runUntilIdle(page: Page) {
  do await runRefreshes(page, 1, 30);
  while (await page.evaluate(() => scriptedClock.hasFrameRequest));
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
      const original = Reflect.get(WebGL2RenderingContext.prototype, name);
      Reflect.set(WebGL2RenderingContext.prototype, name, function (this: unknown, ...args: unknown[]) {
        counts[name] = (counts[name] ?? 0) + 1;
        return original.apply(this, args);
      });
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
