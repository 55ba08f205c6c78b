import { computeDragCoefficient, estimateDragCoefficient } from '../../../content/lessons/sphereDrag';
import { DEFAULT_STREAM_SPEED, DENSITY } from '../../../model/physics';
import { computeReynoldsNumber } from '../../../model/reynolds';
import { addVectors, computeLength, scaleVector, subtractVectors, type Vec3 } from '../../../model/vector';
import type { ProbeSample, Sample } from './sample';

// Each prediction is NaN where its theory does not apply.

/** The limit of the Schiller-Naumann fit. */
const MAX_DRAG_REYNOLDS_NUMBER = 1000;

interface SphereFlow {
  readonly center: Vec3;
  readonly radius: number;
  /** m/s along +x. */
  readonly streamSpeed: number;
}

export function findSphereFlow({ definition, parameters }: Sample): SphereFlow | null {
  const sphere = definition.solids?.find((solid) => solid.shape === 'sphere');
  return sphere ? { ...sphere, streamSpeed: parameters.streamSpeed ?? DEFAULT_STREAM_SPEED } : null;
}

/** ρgh below the level that the liquid would have at rest, in Pa. */
export function predictHydrostaticPressure({ reading }: ProbeSample, { parameters }: Sample): number {
  return reading && parameters.pressureOn ? Math.max(0, reading.pressure - reading.dynamicPressure) : NaN;
}

/** Potential flow past a sphere in an unbounded stream, in m/s. */
export function predictIdealVelocity({ position }: ProbeSample, sample: Sample): Vec3 {
  const flow = findSphereFlow(sample);
  const offset = subtractVectors(position, flow?.center ?? position);
  const distance = computeLength(offset);
  if (!flow || distance < flow.radius) return [NaN, NaN, NaN];
  const dipoleSpeed = 0.5 * flow.streamSpeed * (flow.radius / distance) ** 3;
  const radialPart = scaleVector(offset, (-3 * dipoleSpeed * offset[0]) / distance ** 2);
  return addVectors([flow.streamSpeed + dipoleSpeed, 0, 0], radialPart);
}

/** Bernoulli's ½ρ(U² − |u|²) in that flow, in Pa. */
export function predictIdealPressure(probe: ProbeSample, sample: Sample): number {
  const streamSpeed = findSphereFlow(sample)?.streamSpeed ?? NaN;
  return 0.5 * DENSITY * (streamSpeed ** 2 - computeLength(predictIdealVelocity(probe, sample)) ** 2);
}

/** ρgV, in N. */
export function predictBuoyancy(sample: Sample): number {
  const radius = findSphereFlow(sample)?.radius ?? NaN;
  return DENSITY * computeLength(sample.gravity) * (4 / 3) * Math.PI * radius ** 3;
}

/** The steady drag in an unbounded stream, in N. */
export function predictDrag(sample: Sample): number {
  const flow = findSphereFlow(sample);
  if (!flow) return NaN;
  const diameter = 2 * flow.radius;
  const reynoldsNumber = computeReynoldsNumber(flow.streamSpeed, diameter, sample.parameters.viscosity);
  if (reynoldsNumber > MAX_DRAG_REYNOLDS_NUMBER) return NaN;
  return estimateDragCoefficient(reynoldsNumber) / computeDragCoefficient(1, flow.streamSpeed, diameter);
}
