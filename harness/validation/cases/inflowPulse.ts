import { TANK_CENTER } from '../../../src/model/physics';
import type { InflowPulse } from '../../../src/model/sceneDefinition';
import { checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createTunnel } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

interface Variant extends InflowPulse {
  readonly speed: number;
}

/** In an empty tunnel all of the liquid follows the inflow at once, accelerated by the pressure gradient alone. */
async function checkInflowPulse(context: ValidationContext, { speed, ...pulse }: Variant): Promise<Check[]> {
  const { rampTime, holdTime } = pulse;
  const [ramp, hold, end] = await context.simulateCase({
    scene: createTunnel({ type: 'inflow', speed, pulse }),
    probes: [TANK_CENTER],
    sampleTimes: [rampTime / 2, rampTime + holdTime / 2, 2 * rampTime + holdTime + 0.1],
  });
  return [
    checkRelativeError('Pressure term on the ramp', getProbe(ramp, 0).terms.pressure[0], speed / rampTime, 5, 'm/s²'),
    checkRelativeError('Speed during the hold', getProbe(hold, 0).velocity[0], speed, 1, 'm/s'),
    checkWorstError('Speed left after the pulse', [end.maxSpeed / speed], 1),
  ];
}

export const INFLOW_PULSE_CASES = defineCases('Inflow pulse', checkInflowPulse, [
  { name: '0.5 m/s', speed: 0.5, rampTime: 0.25, holdTime: 0.2, isQuick: true },
  { name: '2 m/s', speed: 2, rampTime: 0.5, holdTime: 0.5 },
]);
