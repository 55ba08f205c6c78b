import type { LessonText } from './lessonText';

export const noSlip: LessonText = {
  predict: {
    title: 'How will the liquid move?',
    description:
      'A thick liquid fills the gap between two smooth plates. The top plate starts sliding to the right at {{plateSpeed}}.',
  },
  options: [
    {
      text: 'Not at all: a smooth plate slips over it.',
      evidence:
        'Probe A, {{clearance}} below the sliding plate, read {{topSpeed}}. Even the thinner liquid reached {{thinTopSpeed}} there.',
    },
    {
      text: 'All of it moves with the top plate, as one block.',
      evidence:
        'Probe C, {{clearance}} above the fixed plate, read only {{bottomSpeed}}. That plate grips the liquid too.',
    },
    {
      text: 'Only the film that touches the top plate moves.',
      evidence: 'Probe B, in the middle of the gap, reached {{middleSpeed}}. Theory gives {{theoryMiddleSpeed}}.',
    },
    {
      text: 'It matches each plate, and slides in layers in between.',
      evidence:
        'From top to bottom the probes read {{topSpeed}}, {{middleSpeed}} and {{bottomSpeed}}. Across both gaps, the largest difference from theory was {{profileError}} of the plate’s speed.',
    },
  ],
  watch: {
    title: 'The top plate slides',
    captions: [
      'The liquid that touches the plate moves with it at once.',
      'Viscosity passes the motion down, one layer at a time.',
      'Each layer is now dragged forward almost as hard as it is held back, so the arrows shrink.',
    ],
  },
  compare: {
    title: 'Same plates, two liquids',
    description:
      'One is {{viscosityRatio}} times as viscous. Both stick to the plates, but how far down does the motion reach?',
  },
  runNames: ['Thinner', 'Thick'],
  sceneLabels: ['Sliding plate →', 'Fixed plate'],
  valueLabel: 'B ÷ top plate',
  graph: { x: 'Speed', y: 'Height' },
  explain: {
    title: 'Liquid never slips along a wall',
    paragraphs: [
      'The liquid that touches a solid moves with it, however smooth the solid and however thin the liquid. This is the no-slip condition.',
      'Viscosity decides only how fast that motion spreads. Given time, both liquids settle on the same straight line from one plate’s speed to the other’s.',
    ],
  },
  limits:
    'Liquid that leaves on the right returns on the left, as if the plates were endless. With real water the moving layer would still be thinner than one grid cell, so both liquids here are far thicker.',
  labHint: 'Drag the probe toward the sphere. What does the speed do as it nears the surface?',
};
