import type { Device } from '../../src/engine/gpu/device';
import type { FrameTask } from '../../src/validation/runCase';

/** Runs `tasks` to completion. Every frame resumes each unfinished task once, and they share its readback. */
export function runFrameTasks<Result>(device: Device, tasks: readonly FrameTask<Result>[]): Result[] {
  const results: Result[] = [];
  const pendingTasks = new Map(tasks.entries());
  try {
    for (;;) {
      for (const [index, task] of pendingTasks) {
        const state = task.next();
        if (!state.done) continue;
        results[index] = state.value;
        pendingTasks.delete(index);
      }
      device.endFrame();
      if (pendingTasks.size === 0) return results;
      if (!device.readback.read()) throw new Error('the readback failed: the WebGL context is lost');
    }
  } finally {
    // After a failure, runs the `finally` blocks of the other tasks.
    for (const task of pendingTasks.values()) task.return(undefined as never);
  }
}
