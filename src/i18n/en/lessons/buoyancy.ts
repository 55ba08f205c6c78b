import type { LessonText } from './lessonText';

export const buoyancy: LessonText = {
  predict: {
    title: 'Is a deeper ball pushed up harder?',
    description: 'A ball {{diameter}} across is held under water. An equal ball is held twice as deep.',
  },
  options: [
    {
      text: 'Yes: the pressure is higher down there.',
      evidence:
        'It is higher on every side. The bottom read {{shallowDifference}} more than the top on the shallow ball, and {{deepDifference}} more on the deep one.',
    },
    {
      text: 'No, less: more water presses down on it.',
      evidence: 'Going deeper added {{topIncrease}} on top of the ball, but also {{bottomIncrease}} underneath.',
    },
    {
      text: 'No: both are pushed up equally hard.',
      evidence:
        'Summed over each ball, pressure lifted the shallow one with {{shallowLift}} and the deep one with {{deepLift}}. The water that a ball displaces weighs {{theoryLift}}.',
    },
    {
      text: 'Neither is pushed up: pressure acts on all sides and cancels.',
      evidence:
        'It cancels only sideways. The shallow ball had {{shallowTop}} on top and {{shallowBottom}} underneath.',
    },
  ],
  watch: {
    title: 'Turning gravity on',
    captions: [
      'Without gravity there is no pressure, and nothing lifts the ball.',
      'Gravity fades in. Pressure grows faster under the ball than above it.',
      'Added up all around, the difference is an upward force: the white arrow.',
    ],
  },
  compare: {
    title: 'Same ball, two depths',
    description: 'Archimedes says that the lift is ρ·g·V: the weight of the water that the ball displaces.',
  },
  runNames: ['Shallow', 'Deep'],
  valueLabel: 'Upward force',
  theoryLabel: 'ρ·g·V',
  graph: { x: 'Distance below the top of the ball', y: 'Pressure' },
  explain: {
    title: 'Buoyancy is pressure, added up',
    paragraphs: [
      'There is no separate force of buoyancy. Water presses on every patch of the ball, and presses harder on the lower patches.',
      'A ball of water in the same place would get the same pushes, and they would just hold it up. So the lift equals that water’s weight, at any depth.',
    ],
  },
  limits:
    'The balls are held still, so their own weight plays no part. The grid only approximates a round surface, so the sum can differ a little from theory.',
  labHint: 'Move both probes up or down by the same amount. Does the difference between them change?',
};
