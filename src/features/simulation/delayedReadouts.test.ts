import { createLoopFixture } from '../../../dev/simulation/loopFixture';

/** Plays up to the frame that publishes a measurement. */
function playToMeasurement(refreshRate = 60) {
  const { controller, clock } = createLoopFixture({ refreshRate });
  controller.setPlaying(true);
  clock.advanceTime(300);
  const { measurements } = controller.readouts.getState();
  while (controller.readouts.getState().measurements === measurements) clock.runRefresh();
  const countCurrentStores = () =>
    controller.delayedReadouts.stores.filter((store) => store.getState() === controller.readouts.getState()).length;
  return { controller, clock, countCurrentStores };
}

test('while playing, a measurement reaches one store per frame', () => {
  const { clock, countCurrentStores } = playToMeasurement();
  const counts = Array.from({ length: 7 }, () => {
    const count = countCurrentStores();
    clock.runRefresh();
    return count;
  });
  expect(counts).toEqual([1, 2, 3, 4, 5, 6, 1]);
});

test('pausing updates every store at once', () => {
  const { controller, countCurrentStores } = playToMeasurement();
  controller.setPlaying(false);
  expect(countCurrentStores()).toBe(6);
});

test('a reset and a new probe reach every store in the same frame', () => {
  const { controller, clock, countCurrentStores } = playToMeasurement();
  controller.resetExperiment();
  clock.runRefresh();
  expect(controller.readouts.getState().measurements[0].stepCount).toBe(0);
  expect(countCurrentStores()).toBe(6);

  controller.addProbe([0.5, 0.2, 0.5]);
  while (controller.readouts.getState().probes.length === 0) clock.runRefresh();
  expect(countCurrentStores()).toBe(6);
});

test.each([8, 30, 120])('at %i Hz the last store skips no measurement, and lags by one at most', (refreshRate) => {
  const { controller, clock } = playToMeasurement(refreshRate);
  const published = [controller.readouts.getState().measurements];
  const received = [];
  controller.subscribeToMeasurements((measurements) => published.push(measurements));
  controller.delayedReadouts.stores.at(-1).subscribe(({ measurements }, previous) => {
    if (measurements !== previous.measurements) received.push(measurements);
  });
  while (published.length < 10) clock.runRefresh();
  expect(received).toEqual(published.slice(0, -1));
});
