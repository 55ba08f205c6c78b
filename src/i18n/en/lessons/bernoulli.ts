import type { LessonText } from './lessonText';

export const bernoulli: LessonText = {
  predict: {
    title: 'What happens in the narrow part?',
    description: 'Water will flow from the left through a channel that narrows from {{wideGap}} to {{narrowGap}}.',
  },
  options: [
    {
      text: 'The water slows down, like traffic at a bottleneck.',
      evidence:
        'It sped up from {{inletSpeed}} at A to {{outletSpeed}} at C. Speed times area barely changed: {{inletFlow}} and {{outletFlow}}.',
    },
    {
      text: 'It speeds up, and being squeezed raises its pressure.',
      evidence:
        'Pressure at C was {{pressureDrop}} lower than at A. Higher pressure ahead would have slowed the water down.',
    },
    {
      text: 'It speeds up, and its pressure falls.',
      evidence: 'From A to C the pressure fell by {{pressureDrop}}. Bernoulli’s equation gives {{theoryDrop}}.',
    },
    {
      text: 'Its pressure falls, but only as it would along any pipe.',
      evidence: 'Along the straight channel, with the same walls, pressure changed by only {{straightChange}}.',
    },
  ],
  watch: {
    title: 'Through the narrows',
    captions: [
      'High pressure at the inlet gets the water moving.',
      'As much water leaves as enters, so it must run faster where the gap is narrow.',
      'The arrows show what speeds it up: higher pressure behind than ahead.',
    ],
  },
  compare: {
    title: 'Narrowing and straight',
    description: 'Once the stream is steady, Bernoulli says that p\u00A0+\u00A0½ρu² stays the same along it.',
  },
  runNames: ['Narrowing', 'Straight'],
  valueLabel: 'C minus A',
  theoryLabel: 'Bernoulli',
  graph: { x: 'Distance along the channel', y: 'Pressure change' },
  explain: {
    title: 'Falling pressure speeds water up',
    paragraphs: [
      'Water cannot pile up, so the same volume passes every part of the channel each second. Half the gap means twice the speed. This is continuity.',
      'Speeding up takes a push, and here only pressure can give it. So pressure must be higher where the water is slow than where it is fast.',
    ],
  },
  limits:
    'These walls have no friction; a real pipe loses extra pressure along its length. The theory takes one speed across the whole gap, which is not quite true between curved walls. Colors and readings leave out the pressure that comes from depth.',
  labHint: 'Water also speeds up to get around the sphere. Find the fastest spot. What is the pressure there?',
};
