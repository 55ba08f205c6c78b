import { getAcceleration } from '../../../model/balance';
import type { ProbeReading, TermKey } from '../../../model/measurements';
import { AXES } from '../../../model/sceneDefinition';
import { computeLength } from '../../../model/vector';
import { type AxisIndex, type ProbeSample, type Sample } from './sample';
import { predictHydrostaticPressure, predictIdealPressure, predictIdealVelocity } from './theory';
import type { UnitKey } from './units';

export interface ProbeQuantity {
  readonly columnName: string;
  readonly unit: UnitKey;
  readonly readValue: (reading: ProbeReading) => number;
  readonly theory?: {
    readonly key: 'hydrostatic' | 'idealFlow';
    readonly predictValue: (probe: ProbeSample, sample: Sample) => number;
  };
}

function createVelocityComponent(axis: AxisIndex): ProbeQuantity {
  return {
    columnName: `velocity ${AXES[axis]}`,
    unit: 'speed',
    readValue: ({ velocity }) => velocity[axis],
    theory: { key: 'idealFlow', predictValue: (probe, sample) => predictIdealVelocity(probe, sample)[axis] },
  };
}

function createTermMagnitude(key: TermKey | 'stir'): ProbeQuantity {
  return {
    columnName: `${key} term`,
    unit: 'acceleration',
    readValue: (reading) => computeLength(getAcceleration(reading, key)),
  };
}

const quantities = {
  pressure: {
    columnName: 'pressure',
    unit: 'pressure',
    readValue: ({ pressure }) => pressure,
    theory: { key: 'hydrostatic', predictValue: predictHydrostaticPressure },
  },
  dynamicPressure: {
    columnName: 'pressure from motion',
    unit: 'pressure',
    readValue: ({ dynamicPressure }) => dynamicPressure,
    theory: { key: 'idealFlow', predictValue: predictIdealPressure },
  },
  speed: {
    columnName: 'speed',
    unit: 'speed',
    readValue: ({ speed }) => speed,
    theory: { key: 'idealFlow', predictValue: (probe, sample) => computeLength(predictIdealVelocity(probe, sample)) },
  },
  velocityX: createVelocityComponent(0),
  velocityY: createVelocityComponent(1),
  velocityZ: createVelocityComponent(2),
  dudtTerm: createTermMagnitude('dudt'),
  advectionTerm: createTermMagnitude('advection'),
  pressureTerm: createTermMagnitude('pressure'),
  viscosityTerm: createTermMagnitude('viscosity'),
  gravityTerm: createTermMagnitude('gravity'),
  stirTerm: createTermMagnitude('stir'),
  divergence: { columnName: 'divergence', unit: 'rate', readValue: ({ divergence }) => divergence },
} satisfies Record<string, ProbeQuantity>;

export type ProbeQuantityKey = keyof typeof quantities;
export const PROBE_QUANTITIES: Readonly<Record<ProbeQuantityKey, ProbeQuantity>> = quantities;
export const PROBE_QUANTITY_KEYS = Object.keys(quantities) as ProbeQuantityKey[];

export function isProbeQuantityKey(key: string): key is ProbeQuantityKey {
  return key in quantities;
}

/** NaN without a reading. */
export function readProbeValue({ readValue }: ProbeQuantity, probe: ProbeSample | undefined): number {
  return probe?.reading ? readValue(probe.reading) : NaN;
}

/** NaN where no theory applies. */
export function predictProbeValue({ theory }: ProbeQuantity, probe: ProbeSample | undefined, sample: Sample): number {
  return probe && theory ? theory.predictValue(probe, sample) : NaN;
}
