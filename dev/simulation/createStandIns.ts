import type { Services } from '../../src/services/services';
import { GRAPHICS_STAND_INS } from './graphicsStandIns';
import { ScriptedClock } from './scriptedClock';
import { createScriptedMotion, MOTION_SCRIPTS } from './scriptedMotion';

type SimulationServices = Pick<Services, 'clock' | 'graphics' | 'motion'>;

declare global {
  /** Set with `?clock=scripted`. Frames then run only when a test or the console advances it. */
  var scriptedClock: ScriptedClock;
}

function selectOption<Value>(options: URLSearchParams, key: string, values: Record<string, Value>): Value | undefined {
  const name = options.get(key);
  if (name === null || name in values) return values[name ?? ''];
  throw new Error(`${key} must be one of ${Object.keys(values).join(', ')}, received ${name}`);
}

/** Replaces the services that the `clock`, `graphics` and `motion` query parameters name. */
export function createSimulationStandIns(options: URLSearchParams, real: SimulationServices): SimulationServices {
  const scriptedClock = selectOption(options, 'clock', { scripted: new ScriptedClock(60) });
  if (scriptedClock) globalThis.scriptedClock = scriptedClock;
  const clock = scriptedClock ?? real.clock;
  const prepareContext = selectOption(options, 'graphics', GRAPHICS_STAND_INS);
  const motionScript = selectOption(options, 'motion', MOTION_SCRIPTS);
  return {
    clock,
    graphics: prepareContext ? { prepareContext } : real.graphics,
    motion: motionScript ? createScriptedMotion(motionScript, clock) : real.motion,
  };
}
