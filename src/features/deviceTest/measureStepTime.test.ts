import { FakeGpu } from '../../../dev/simulation/fakeGpu';
import { ScriptedClock } from '../../../dev/simulation/scriptedClock';
import { measureStepTime } from './measureStepTime';
import { TestSession } from './testSession';

function startTiming(stepCost, maxDuration) {
  const clock = new ScriptedClock(60);
  const gpu = Object.assign(new FakeGpu(clock), { stepCost, renderCost: 100 });
  const state = { isSuspended: false, stepTime: null };
  const session = new TestSession({
    clock,
    getViewSize: () => ({ width: 300, height: 200, pixelRatio: 1 }),
    isSuspended: () => state.isSuspended,
  });
  void measureStepTime(session, gpu.createEngine(32), maxDuration, () => {}).then(
    (stepTime) => (state.stepTime = stepTime),
  );
  /** Returns the GPU calls of each frame. */
  async function runFrames(frameCount) {
    const frames = [];
    while (frames.length < frameCount) {
      clock.runRefresh();
      await new Promise((resolve) => setTimeout(resolve));
      frames.push(gpu.calls.splice(0));
    }
    return frames;
  }
  return { state, runFrames };
}

function countCalls(calls, name) {
  return calls.filter((call) => call === name).length;
}

test.each([0.5, 20])(
  'a step of %d ms is timed without the preview, in short frames with one readback',
  async (stepCost) => {
    const { state, runFrames } = startTiming(stepCost, 1500);
    const frames = await runFrames(100);
    expect(state.stepTime).toBeCloseTo(stepCost);
    expect(Math.max(...frames.map((calls) => countCalls(calls, 'read')))).toBe(1);
    expect(Math.max(...frames.map((calls) => stepCost * countCalls(calls, 'step')))).toBeLessThanOrEqual(50);
  },
);

test('a brief timing takes four steps and draws nothing', async () => {
  const { state, runFrames } = startTiming(300, 0);
  const calls = (await runFrames(20)).flat();
  expect(state.stepTime).toBeCloseTo(300);
  expect([countCalls(calls, 'step'), countCalls(calls, 'draw')]).toEqual([4, 0]);
});

test('the timing makes no GPU call in the background, and continues afterwards', async () => {
  const { state, runFrames } = startTiming(1, 1500);
  await runFrames(4);
  state.isSuspended = true;
  expect((await runFrames(20)).flat()).toEqual([]);
  state.isSuspended = false;
  await runFrames(30);
  expect(state.stepTime).toBeCloseTo(1);
});
