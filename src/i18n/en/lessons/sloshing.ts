import type { LessonText } from './lessonText';

export const sloshing: LessonText = {
  predict: {
    title: 'Does deeper water slosh faster or slower?',
    description:
      'This water is {{shallowDepth}} deep, and starts {{amplitude}} higher at one end. A second tank is {{deepDepth}} deep.',
  },
  options: [
    {
      text: 'Slower: there is more water to move.',
      evidence:
        'The deep tank held {{massRatio}} times as much water, yet took {{deepPeriod}} per slosh against {{shallowPeriod}}. The sloping surface pushes on all of the extra water too.',
    },
    {
      text: 'Faster, but only a little.',
      evidence:
        'One slosh took {{shallowPeriod}} in the shallow tank and {{deepPeriod}} in the deep one. Theory gives {{shallowTheory}} and {{deepTheory}}.',
    },
    {
      text: 'The same: only the width of the tank matters.',
      evidence:
        'The tanks are equally wide, but fell out of step. Gravity matters too: on Mars they slowed to {{shallowMarsPeriod}} and {{deepMarsPeriod}} per slosh.',
    },
    {
      text: 'Twice as deep sloshes twice as fast.',
      evidence:
        'The deep tank was only {{frequencyRatio}} times as fast. A wave hardly stirs the water far below it, so extra depth counts for less and less.',
    },
  ],
  watch: {
    title: 'A wave in the shallow tank',
    captions: [
      'Pressure is higher under the high end, and pushes water toward the low end.',
      'The water overshoots and swings back, like a pendulum.',
      'Gravity drops to that of Mars. The push is weaker, so the rhythm slows.',
    ],
  },
  compare: {
    title: 'Two depths, then two planets',
    description:
      'The period is the time for one slosh, there and back. Partway through, gravity drops to that of Mars.',
  },
  runNames: ['Shallow', 'Deep'],
  valueLabel: 'Period',
  graph: { x: 'Time', y: 'Shift of center' },
  explain: {
    title: 'Depth and gravity set the rhythm',
    paragraphs: [
      'A sloping surface makes pressure differ from side to side, which speeds up the water beneath it. A deeper layer carries more water at the same speed, so it levels the surface sooner.',
      'The push fades with depth. Once the water is about half as deep as the tank is wide, the wave no longer feels the floor.',
    ],
  },
  limits:
    'The theory is for very small waves in a liquid without friction. These waves are large enough to see, so their periods differ from it slightly.',
  labHint: 'Set the water sloshing with “Tip the tank”. Can you rock it at just the rhythm that makes the wave grow?',
};
