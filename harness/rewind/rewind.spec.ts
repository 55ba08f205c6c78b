import { expect, test } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { openModulePage } from '../browser/modulePage';

test('rewinding and playing on reproduces every reading bit for bit, through all kinds of live input', async ({
  browser,
}) => {
  const { page } = await openModulePage(browser, require.resolve('./rewindPage'));
  const recorded = await page.evaluate(async (scene) => {
    const { controller, history, loadScene, runFrames, runUntilIdle } = pageModule;
    await loadScene(scene);
    controller.setProbes([
      [0.5, 0.45, 0.5],
      [0.2, 0.1, 0.7],
    ]);
    controller.setPlaying(true);
    await runFrames(2);
    controller.setParameters({ viscosity: 0.003 });
    controller.setTiltEnabled(true);
    await runFrames(4, (index) => controller.input.addGravitySample([index, -9.5, -3]));
    controller.setTiltEnabled(false);
    controller.setParameters({ pressureOn: false });
    await runFrames(1);
    controller.setParameters({ pressureOn: true, gravity: [0, -3.71, 0] });
    controller.setTankRotation(10);
    // The snapshot at 1 s falls into the stroke.
    for (const tool of ['pour', 'stir']) {
      controller.setTool(tool);
      controller.pointer.handlePress({ x: 95, y: 50 });
      await runFrames(8, (index) => controller.pointer.handleDrag({ x: 65 - 3 * index, y: 50 }));
      controller.pointer.handleRelease();
    }
    await runFrames(3);
    controller.setPlaying(false);
    await runUntilIdle();
    return history;
  }, SCENES.stir);
  const last = recorded.at(-1);
  expect(last.time).toBeGreaterThan(1.2);
  expect(last.volume - recorded[0].volume).toBeGreaterThan(0.002);

  const seekTime = (time) =>
    page.evaluate((time) => {
      pageModule.controller.seekTime(time);
      return pageModule.runUntilIdle();
    }, time);
  for (const time of [1.08, 0.98, 0.15, 0.25]) {
    const expected = recorded.find((measurements) => measurements.time >= time);
    expect(await seekTime(expected.time)).toEqual(expected);
  }

  const replayed = await page.evaluate((stopTime) => {
    const { clock, controller, runUntilIdle } = pageModule;
    clock.refreshRate = 27;
    controller.setStopTime(stopTime);
    controller.setPlaying(true);
    return runUntilIdle();
  }, last.time);
  expect(replayed).toEqual(last);
  await page.close();
});
