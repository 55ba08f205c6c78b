import { checkConservation } from '../../../src/validation/conservation';
import { createBlock, createGravity, SLAB_SCENE } from '../../../src/validation/scenes';
import { defineCases } from '../validationCase';

export const CONSERVATION_CASES = defineCases('Conservation', checkConservation, [
  { name: 'dam break', scene: SLAB_SCENE, isQuick: true },
  { name: 'dam break, ν 1e-2', scene: SLAB_SCENE, viscosity: 1e-2 },
  { name: 'column in a pool', scene: 'dam' },
  {
    name: 'column on a dry floor, g 20',
    scene: { liquid: [createBlock([0.37, 0.7, 0.52])] },
    gravity: createGravity(20),
  },
  {
    name: 'falling sphere, g 1.62, ν 1e-4',
    scene: { liquid: [createBlock([1, 0.15, 1]), { shape: 'sphere', center: [0.45, 0.65, 0.55], radius: 0.22 }] },
    gravity: createGravity(1.62),
    viscosity: 1e-4,
  },
  {
    name: 'steep standing wave',
    scene: { liquid: [{ shape: 'wave', depth: 0.3, modes: [{ amplitude: 0.08, wavenumber: [Math.PI, Math.PI] }] }] },
    duration: 30,
  },
]);
