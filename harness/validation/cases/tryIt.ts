import { LIQUID_VISCOSITIES } from '../../../src/content/liquids';
import { TRY_PRESETS } from '../../../src/content/terms';
import { EARTH_GRAVITY } from '../../../src/model/physics';
import { DEFAULT_SIM_PARAMS } from '../../../src/model/simParams';
import { TERM_PAGE_KEYS, type TermPageKey } from '../../../src/model/termPageKey';
import { computeDotProduct, computeLength, normalizeVector, subtractVectors } from '../../../src/model/vector';
import type { Sample } from '../../../src/validation/simulationCase';
import {
  checkAtLeast,
  checkAtMost,
  checkRelativeError,
  checkWorstError,
  type Check,
} from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

const MOON_GRAVITY = 1.62;

/** Checks each claim of one experiment's text, from the preset that "Try it" opens. */
type ExperimentCheck = (context: ValidationContext, setup: CaseSetup, pauseTime: number) => Promise<Check[]>;

function computeFreeFallError(sample: Sample): number {
  const { dudt, gravity } = getProbe(sample, 0).terms;
  return computeLength(subtractVectors(dudt, gravity)) / computeLength(gravity);
}

const EXPERIMENT_CHECKS: Readonly<Record<TermPageKey, ExperimentCheck>> = {
  dudt: async (context, setup, pauseTime) => {
    const [paused, later] = await context.simulateCase({ ...setup, sampleTimes: [pauseTime, pauseTime + 0.05] });
    return [
      checkAtLeast('∂u/∂t away from the column', getProbe(paused, 0).terms.dudt[0], 7, 'm/s²'),
      checkAtLeast('Speed gained in 0.05 s', getProbe(later, 0).speed - getProbe(paused, 0).speed, 0.2, 'm/s'),
    ];
  },
  advection: async (context, setup, pauseTime) => {
    const [paused] = await context.simulateCase({ ...setup, sampleTimes: [pauseTime] });
    const [x, , z] = setup.probes?.[0] ?? [NaN, NaN, NaN];
    const outward = normalizeVector([x - 0.5, 0, z - 0.5]);
    const { advection, pressure } = getProbe(paused, 0).terms;
    return [
      checkAtLeast('Outward advection term', computeDotProduct(advection, outward), 5, 'm/s²'),
      checkAtLeast('Its cosine with the radius', computeDotProduct(normalizeVector(advection), outward), 0.9),
      checkAtLeast('Inward pressure term', -computeDotProduct(pressure, outward), 5, 'm/s²'),
    ];
  },
  pressure: async (context, setup) => {
    const events = [{ time: 0.15, gravity: [0, -MOON_GRAVITY, 0] }] as const;
    const [earth, moon] = await context.simulateCase({ ...setup, events, sampleTimes: [0.1, 0.25] });
    const [shallow, deep] = [getProbe(earth, 0), getProbe(earth, 1)];
    return [
      checkRelativeError('Deep pressure over shallow', deep.pressure / shallow.pressure, 3, 2),
      checkRelativeError('Shallow pressure term', shallow.terms.pressure[1], EARTH_GRAVITY, 1, 'm/s²'),
      checkRelativeError('Deep pressure term', deep.terms.pressure[1], EARTH_GRAVITY, 1, 'm/s²'),
      checkRelativeError('Pressure term on the Moon', getProbe(moon, 1).terms.pressure[1], MOON_GRAVITY, 1, 'm/s²'),
    ];
  },
  viscosity: async (context, setup) => {
    const events = [{ time: 0.85, viscosity: LIQUID_VISCOSITIES.water }];
    const [thick, thin] = await context.simulateCase({ ...setup, events, sampleTimes: [0.8, 0.95] });
    const { terms, velocity } = getProbe(thick, 0);
    const drag = -computeDotProduct(terms.viscosity, normalizeVector(velocity));
    return [
      checkAtLeast('Viscosity term against the flow', drag, 0.5, 'm/s²'),
      checkAtLeast('Its cosine with the upstream direction', drag / computeLength(terms.viscosity), 0.9),
      checkWorstError('Share left in water', [computeLength(getProbe(thin, 0).terms.viscosity) / drag], 0.1),
    ];
  },
  gravity: async (context, setup, pauseTime) => {
    const [earth] = await context.simulateCase({ ...setup, sampleTimes: [pauseTime] });
    const [moon] = await context.simulateCase({ ...setup, gravity: [0, -MOON_GRAVITY, 0], sampleTimes: [pauseTime] });
    return [
      checkWorstError('Deviation from free fall on Earth', [computeFreeFallError(earth)], 10),
      checkWorstError('Deviation from free fall on the Moon', [computeFreeFallError(moon)], 10),
    ];
  },
  divergence: async (context, setup, pauseTime) => {
    const [start, paused, restored] = await context.simulateCase({
      ...setup,
      events: [{ time: pauseTime + 0.02, pressureOn: true }],
      sampleTimes: [0, pauseTime, pauseTime + 1.5],
    });
    return [
      checkAtMost('∇·u at the floor', getProbe(paused, 0).divergence, -20, '1/s'),
      checkAtLeast('Volume lost', 100 * (1 - paused.volume / start.volume), 20, '%'),
      checkRelativeError('Volume after 1.5 s with pressure', restored.volume, start.volume, 5, 'm³'),
    ];
  },
};

function checkExperiment(context: ValidationContext, { term }: { readonly term: TermPageKey }): Promise<Check[]> {
  const { params, probes, pauseTime = 0 } = TRY_PRESETS[term];
  const { scene, gravity, viscosity, pressureOn, stirStrength } = { ...DEFAULT_SIM_PARAMS, ...params };
  const setup: CaseSetup = { scene, gravity: [0, -gravity, 0], viscosity, pressureOn, stirStrength, probes };
  return EXPERIMENT_CHECKS[term](context, setup, pauseTime);
}

export const TRY_IT_CASES = defineCases(
  'Try it',
  checkExperiment,
  TERM_PAGE_KEYS.map((term) => ({ name: term, term, isQuick: true })),
);
