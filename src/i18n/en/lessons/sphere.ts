import type { LessonText } from './lessonText';

export const sphere: LessonText = {
  predict: {
    title: 'What does pressure do at the sphere?',
    description:
      'A pulse of water will come from the left. Probe A is in front, B at the side and C behind. Leave depth aside.',
  },
  options: [
    {
      text: 'Nothing: water goes straight until it hits, then bounces.',
      evidence:
        'While still {{upstreamDistance}} from the sphere, the water had slowed to {{upstreamSpeed}}. In the empty tunnel it passed that spot at {{referenceSpeed}}.',
    },
    {
      text: 'It is highest at the side, where the water is squeezed.',
      evidence:
        'The side read {{sidePressure}}, lower than the open stream. Water speeds up there because it is running from high pressure to low.',
    },
    {
      text: 'It is equally high in front and behind, where the water is slow.',
      evidence:
        'The water was slow at both, {{frontSpeed}} and {{rearSpeed}}. Yet the front read {{frontPressure}} and the rear {{rearPressure}}: friction takes the energy that would rebuild the pressure.',
    },
    {
      text: 'It is highest in front, and steers water aside before it arrives.',
      evidence: 'The front read {{frontPressure}}. The same spot in the empty tunnel read {{referencePressure}}.',
    },
  ],
  watch: {
    title: 'A pulse meets a sphere',
    captions: [
      'High pressure at the inlet gets all the water moving.',
      'The stream is steady. A cushion of high pressure bends the trails before they touch the sphere.',
      'Low pressure at the inlet stops the pulse.',
    ],
  },
  compare: {
    title: 'With and without the sphere',
    description:
      'The same pulse of {{streamSpeed}}, read just before it ends. Water turns only where pressure differs.',
  },
  runNames: ['Sphere', 'Empty'],
  valueLabel: 'A minus B',
  graph: { x: 'Distance along the tunnel', y: 'Pressure' },
  explain: {
    title: 'Pressure steers the flow',
    paragraphs: [
      'Water cannot pass through the sphere, and cannot pile up in front of it. Pressure rises there just enough to slow the oncoming water and push it aside.',
      'Low pressure at the sides then bends the stream back around. Wherever a flow curves, pressure is higher on the outside of the bend.',
    ],
  },
  limits:
    'Depth alone made the pressure under the sphere {{hydrostaticDifference}} higher than on top. That would hide the pattern, so colors, arrows and readings leave it out. The slow layer on the sphere is about one grid cell thick, so readings there are approximate.',
  labHint: 'Drag the probe around the sphere, then raise the viscosity. What happens to the wake?',
};
