import type { LessonText } from './lessonText';

export const similarity: LessonText = {
  predict: {
    title: 'Double the speed and the viscosity. What changes?',
    description: 'A stream from the left will drag on this sphere, and leave a wake of slow liquid behind it.',
  },
  options: [
    {
      text: 'The wake gets longer, because the stream is faster.',
      evidence:
        'Liquid flowed backward for {{slowWakeLength}} behind the sphere in the slow stream, and for {{fastWakeLength}} in the fast one.',
    },
    {
      text: 'The wake fills in sooner, because the liquid is thicker.',
      evidence:
        'At probe A the slow stream had regained {{slowWakeShare}} of its speed, and the fast one {{fastWakeShare}}.',
    },
    {
      text: 'Nothing at all: the two changes cancel.',
      evidence: 'The drag grew from {{slowDrag}} to {{fastDrag}}, which is {{dragRatio}} times as much.',
    },
    {
      text: 'The wake keeps its shape, but the drag grows.',
      evidence:
        'The drag coefficient, which is drag divided by ½ρU² and by the sphere’s cross-section, was {{slowCoefficient}} in the slow stream and {{fastCoefficient}} in the fast one.',
    },
  ],
  watch: {
    title: 'A wake in the slow stream',
    captions: [
      'Viscosity slows the liquid that brushes the sphere. The white arrow is the drag.',
      'The stream carries that slow liquid away, and a wake grows.',
      'The wake settles: viscosity now fills it in almost as fast as the stream extends it.',
    ],
  },
  compare: {
    title: 'Twice as fast, twice as thick',
    description:
      'Speed times diameter, divided by viscosity, is the Reynolds number. It is {{reynoldsNumber}} in both.',
  },
  runNames: ['Slow', 'Fast'],
  valueLabel: 'Drag coefficient',
  theoryLabel: 'Published',
  graph: { x: 'Distance the stream has moved, in diameters', y: 'Drag coefficient' },
  explain: {
    title: 'One number sets the pattern',
    paragraphs: [
      'Doubling the speed makes advection four times as strong. Doubling both speed and viscosity does the same to the viscosity term. Their balance is unchanged, and so is the pattern: it only plays faster.',
      'The Reynolds number measures that balance. Match it, and a small model in a tunnel shows the flow around the real thing.',
    ],
  },
  limits:
    'Each stream is read once it has moved {{readingDistance}}. Experiments in open water give a coefficient of {{theoryCoefficient}}; the nearby walls and the coarse grid shift it. The Lab’s Reynolds number uses the top speed, so it reads a little higher.',
  labHint: 'Now change only the viscosity. How low must the Reynolds number go before no liquid flows backward?',
};
