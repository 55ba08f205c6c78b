import { expect, type CDPSession, type Page } from '@playwright/test';
import { getElement } from '../../src/model/series';
import { getButton } from './lab';
import { countGlCalls, readSimulationState, runRefreshes, runUntilLoaded } from './simulation';

type Counts = Record<string, number>;

const LOW_ROUND = { quality: 'Low', gridSize: 32, term: 'Viscosity' };
/** Repeats. Three rounds are the fewest that visit one configuration twice. */
const ROUND_CYCLE = [
  LOW_ROUND,
  { quality: 'Medium', gridSize: 48, term: 'Pressure' },
  LOW_ROUND,
  { quality: 'High', gridSize: 64, term: 'Gravity' },
];

/** Counts the instances of a global class that garbage collection leaves. */
async function countInstances(session: CDPSession, className: string): Promise<number> {
  const objectGroup = 'instances';
  const prototype = await session.send('Runtime.evaluate', { expression: `${className}.prototype`, objectGroup });
  const { objects } = await session.send('Runtime.queryObjects', {
    prototypeObjectId: prototype.result.objectId ?? '',
    objectGroup,
  });
  const { result } = await session.send('Runtime.callFunctionOn', {
    objectId: objects.objectId,
    functionDeclaration: 'function () { return this.length; }',
  });
  await session.send('Runtime.releaseObjectGroup', { objectGroup });
  return Number(result.value);
}

/** A store subscription that outlives its Lab keeps that Lab's controller reachable. */
async function countControllers(page: Page): Promise<number> {
  await page.requestGC();
  return page.evaluate(() => {
    const previous = (Reflect.get(window, 'controllerReferences') ?? []) as WeakRef<object>[];
    const references = [...previous.filter((reference) => reference.deref()), new WeakRef(simulationController)];
    Object.assign(window, { controllerReferences: references });
    return references.length;
  });
}

async function countOnHome(page: Page, session: CDPSession): Promise<Counts> {
  return {
    'reachable controllers': await countControllers(page),
    'GL contexts': await countInstances(session, 'WebGL2RenderingContext'),
    'event listeners': (await session.send('Memory.getDOMCounters')).jsEventListeners,
    'mounted screens': await page.getByRole('main', { includeHidden: true }).count(),
    'history entries': await page.evaluate(() => history.length),
  };
}

/** From Home: selects the quality, then visits the Lab, Term Detail and "Try it". */
async function openExperiment(page: Page, { quality, gridSize, term }: typeof LOW_ROUND): Promise<void> {
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: new RegExp(`^${quality}`) }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open the Lab').click();
  await runUntilLoaded(page);
  await getButton(page, `${term} term`).click();
  await getButton(page, 'Try it').click();
  await expect(getButton(page, `${term} experiment`)).toBeVisible({ timeout: 60_000 });
  await runRefreshes(page, 2, 60);
  expect(await readSimulationState(page)).toMatchObject({ status: 'running', gridSize });
}

/**
 * Runs `roundCount` rounds of Lab, Term Detail, "Try it" and Home on the dev export. Returns each count's largest
 * growth over the first round of the same quality.
 */
export async function measureGrowth(page: Page, roundCount: number): Promise<{ quantity: string; value: number }[]> {
  const session = await page.context().newCDPSession(page);
  const readGlCalls = await countGlCalls(page, ['createTexture', 'deleteTexture']);
  const countTextures = async (): Promise<number> => {
    const { createTexture = NaN, deleteTexture = NaN } = await readGlCalls();
    return createTexture - deleteTexture;
  };
  // The smallest layout with a side column, which shows the equation without a probe.
  await page.setViewportSize({ width: 640, height: 320 });
  await page.goto('/?clock=scripted');

  const baselines = new Map<string, Counts>();
  const growth: Counts = {};
  for (let index = 0; index < roundCount; index++) {
    const round = getElement(ROUND_CYCLE, index % ROUND_CYCLE.length);
    await openExperiment(page, round);
    const textureCount = await countTextures();
    await getButton(page, 'Back').click();
    await getButton(page, 'Open the Lab').waitFor();
    const counts: Counts = { textures: textureCount, ...(await countOnHome(page, session)) };
    const baseline = baselines.get(round.quality) ?? counts;
    baselines.set(round.quality, baseline);
    for (const [name, count] of Object.entries(counts)) {
      growth[name] = Math.max(growth[name] ?? 0, count - (baseline[name] ?? NaN));
    }
  }
  return Object.entries(growth).map(([name, value]) => ({ quantity: `Growth of ${name}`, value }));
}
