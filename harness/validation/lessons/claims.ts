import type { LessonId } from '../../../src/model/lessonId';
import type { Check } from '../../../src/validation/check';
import {
  checkBernoulliClaims,
  checkBuoyancyClaims,
  checkNoSlipClaims,
  checkSimilarityClaims,
  checkSloshingClaims,
} from './advancedClaims';
import { checkHydrostaticClaims, checkIncompressibleClaims, checkSphereClaims, checkSwirlClaims } from './basicClaims';
import type { LessonClaims } from './claimTypes';

const CLAIMS: { readonly [Id in LessonId]: LessonClaims<Id> } = {
  swirl: checkSwirlClaims,
  hydrostatic: checkHydrostaticClaims,
  sphere: checkSphereClaims,
  incompressible: checkIncompressibleClaims,
  sloshing: checkSloshingClaims,
  buoyancy: checkBuoyancyClaims,
  noSlip: checkNoSlipClaims,
  bernoulli: checkBernoulliClaims,
  similarity: checkSimilarityClaims,
};

/** `results` come from the solver or from the app's Explain step. A missing one fails its checks. */
export function checkLessonClaims(lessonId: LessonId, results: Readonly<Record<string, number>>): Check[] {
  return CLAIMS[lessonId](results as never);
}
