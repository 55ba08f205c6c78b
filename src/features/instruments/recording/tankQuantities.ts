import { measureDrag } from '../../../content/lessons/sphereDrag';
import { DENSITY, LITRES_PER_CUBIC_METRE, TANK_SIZE } from '../../../model/physics';
import { computeDotProduct, normalizeVector } from '../../../model/vector';
import type { Sample } from './sample';
import { predictBuoyancy, predictDrag } from './theory';
import type { UnitKey } from './units';

/** Above the tank's lowest point, in J. */
function computePotentialEnergy({ gravity, volume, centerOfMass }: Sample): number {
  const lowestLevel = gravity.reduce((sum, component) => sum + TANK_SIZE * Math.max(0, component), 0);
  return DENSITY * volume * (lowestLevel - computeDotProduct(gravity, centerOfMass));
}

/** Excludes the part of the buoyancy that acts along the stream in a tipped tank. In N. */
export function computeDrag(sample: Sample): number {
  return measureDrag(sample) + sample.solidForce.buoyancy * normalizeVector(sample.gravity)[0];
}

interface TankSeries {
  readonly columnName: string;
  readonly readValue: (sample: Sample) => number;
  readonly isTheory?: boolean;
}

const series = {
  volume: { columnName: 'volume', readValue: ({ volume }) => LITRES_PER_CUBIC_METRE * volume },
  kinetic: { columnName: 'kinetic energy', readValue: ({ kineticEnergy }) => kineticEnergy },
  potential: { columnName: 'potential energy', readValue: computePotentialEnergy },
  total: { columnName: 'total energy', readValue: (sample) => sample.kineticEnergy + computePotentialEnergy(sample) },
  drag: { columnName: 'drag', readValue: computeDrag },
  dragTheory: { columnName: 'drag theory', readValue: predictDrag, isTheory: true },
  buoyancy: { columnName: 'buoyancy', readValue: ({ solidForce }) => solidForce.buoyancy },
  buoyancyTheory: { columnName: 'buoyancy theory', readValue: predictBuoyancy, isTheory: true },
} satisfies Record<string, TankSeries>;

type TankSeriesKey = keyof typeof series;
export const TANK_SERIES: Readonly<Record<TankSeriesKey, TankSeries>> = series;

export const TANK_QUANTITIES = {
  drag: { unit: 'force', seriesKeys: ['drag', 'dragTheory'] },
  buoyancy: { unit: 'force', seriesKeys: ['buoyancy', 'buoyancyTheory'] },
  energy: { unit: 'energy', seriesKeys: ['kinetic', 'potential', 'total'] },
  volume: { unit: 'volume', seriesKeys: ['volume'] },
} satisfies Record<string, { unit: UnitKey; seriesKeys: TankSeriesKey[] }>;

export type TankQuantityKey = keyof typeof TANK_QUANTITIES;

export function listTankQuantities(hasSphere: boolean): TankQuantityKey[] {
  return hasSphere ? ['drag', 'buoyancy', 'energy', 'volume'] : ['energy', 'volume'];
}
