import type { LessonText } from './lessonText';

export const swirl: LessonText = {
  predict: {
    title: 'What happens when the stirring stops?',
    description:
      'One liquid is thin like water, the other thick like honey. They are equally dense and get the same stir.',
  },
  options: [
    {
      text: 'Both stop together, once the push is used up.',
      evidence:
        'Both stirs ended together, yet at the end the top speed was {{thinSpeed}} in the thin liquid and {{thickSpeed}} in the thick one. Motion lasts until something slows it.',
    },
    {
      text: 'The thick one turns longer: it carries more weight.',
      evidence:
        'At the start, probe A read {{thinPressure}} in the thin liquid and {{thickPressure}} in the thick one. The same weight lay on both: thick does not mean heavy.',
    },
    {
      text: 'The thick one stops first: its layers drag on each other.',
      evidence:
        'After coasting for {{decayTime}}, the thin liquid had {{thinEnergy}} of its energy left, and the thick one {{thickEnergy}}.',
    },
    {
      text: 'The thick one stops first, but only because it sticks to the walls.',
      evidence:
        'Probe A is {{wallDistance}} from the nearest wall. As the stir ended, viscosity was already slowing the thick liquid there by {{deceleration}}.',
    },
  ],
  watch: {
    title: 'Stirring the thick liquid',
    captions: [
      'The stir spins up the middle of the tank.',
      'The stir stops. Viscosity, the pink arrow, points against the motion.',
      'Fast layers keep rubbing on slower ones, and the swirl dies away.',
    ],
  },
  compare: {
    title: 'Same stir, two liquids',
    description: 'One is {{viscosityRatio}} times as viscous as the other. Watch the trails once the stir stops.',
  },
  runNames: ['Thin', 'Thick'],
  valueLabel: 'Energy left',
  graph: { x: 'Time', y: 'Energy of motion' },
  explain: {
    title: 'Viscosity is friction inside the liquid',
    paragraphs: [
      'Moving liquid needs no push to keep going. It slows only where one layer slides past another: the faster layer drags the slower one along, and is held back in return.',
      'Viscosity sets how hard they drag. The rubbing happens all through the tank, and turns the energy of motion into a little heat.',
    ],
  },
  limits:
    'Real water would keep turning for minutes. The grid smooths away small eddies, which acts like extra viscosity. The thin liquid is set to {{thinViscosity}}, but judged by how fast it faded beside the thick one, it behaved like roughly {{effectiveViscosity}}.',
  labHint: 'Slide viscosity between water and honey, and stir with your finger. How long does each swirl last?',
};
