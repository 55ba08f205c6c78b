import type { LessonText } from './lessonText';

export const hydrostatic: LessonText = {
  predict: {
    title: 'What pressure will the probes read?',
    description: 'Probe A is {{shallowDepth}} deep. B and C are both {{deepDepth}} deep, but C is under a ledge.',
  },
  options: [
    {
      text: 'All three read the same, because the water is still.',
      evidence:
        'B read {{difference}} more than A, and ρ·g·Δh gives {{theoryDifference}}. Only without gravity was the difference {{weightlessDifference}}.',
    },
    {
      text: 'B and C read three times A, and pressure lifts the water equally at all three.',
      evidence: 'On Earth, A read {{pressureA}}, B read {{pressureB}} and C read {{pressureC}}.',
    },
    {
      text: 'C reads less than B: less water sits on top of it.',
      evidence:
        'Only {{ledgeClearance}} of water lies between C and the ledge, yet C read {{pressureC}} and B read {{pressureB}}. What counts is the depth below the surface.',
    },
    {
      text: 'B and C read three times A, so pressure pushes them down three times as hard.',
      evidence:
        'Every pressure arrow pointed up: {{liftA}} at A, {{liftB}} at B and {{liftC}} at C. The arrow shows how pressure changes from place to place, not how high it is.',
    },
  ],
  watch: {
    title: 'Turning gravity on',
    captions: [
      'Without gravity the water weighs nothing, and every probe reads zero.',
      'Gravity fades in. Pressure builds up, most of all at the bottom.',
      'Full gravity. At each probe, pressure pushes up exactly as hard as gravity pulls down.',
    ],
  },
  compare: {
    title: 'Two depths, two planets',
    description: 'Theory says that B exceeds A by ρ·g·Δh: density times gravity times the extra depth.',
  },
  runNames: ['Earth', 'Mars'],
  valueLabel: 'B minus A',
  theoryLabel: 'ρ·g·Δh',
  graph: { x: 'Depth', y: 'Pressure' },
  explain: {
    title: 'A difference in pressure holds it up',
    paragraphs: [
      'Pressure pushes on every side of a drop of water. Deeper down it is higher, so the push from below is a little stronger than the push from above.',
      'In still water that difference equals the drop’s weight. Sideways there can be no difference at all, or the water would flow. That is why the ledge changes nothing.',
    ],
  },
  limits:
    'Pressure is counted from the air’s, as a tire gauge counts it. Real air presses on the surface too, and would add the same amount to all three probes.',
  labHint: 'Drag a probe up and down, or pour in more water. Does the pressure arrow grow with the pressure?',
};
