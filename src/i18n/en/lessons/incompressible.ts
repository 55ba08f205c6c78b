import type { LessonText } from './lessonText';

export const incompressible: LessonText = {
  predict: {
    title: 'What happens without pressure?',
    description: 'A column of water {{columnHeight}} tall is released, with the pressure term switched off.',
  },
  options: [
    {
      text: 'It falls straight down and squashes flat.',
      evidence:
        'After {{readingTime}} the column filled {{readingVolume}} of its starting volume. Free fall predicts {{theoryVolume}}.',
    },
    {
      text: 'It spreads out as usual: gravity is what spreads it.',
      evidence:
        'With pressure, the water’s center moved {{onDisplacement}} sideways. Without it, {{offDisplacement}}. Gravity only pulls down.',
    },
    {
      text: 'It stays standing: nothing presses it down.',
      evidence:
        'At probe A the pressure arrow was {{pressureTerm}}, yet the water sped downward at {{downwardAcceleration}}. Its weight comes from gravity, not from pressure.',
    },
    {
      text: 'It falls but keeps its volume: water just can’t be squashed.',
      evidence: 'In the end {{offVolume}} of the volume was left without pressure, and {{onVolume}} with it.',
    },
  ],
  watch: {
    title: 'Pressure off, in slow motion',
    captions: [
      'Gravity pulls down. There is no pressure arrow to push back.',
      'Every drop falls freely, into the water below it.',
      'The column has all but vanished into the floor.',
    ],
  },
  compare: {
    title: 'Same column, one term less',
    description: 'Both start to fall in the same way. Watch what happens at the floor.',
  },
  runNames: ['Pressure on', 'Pressure off'],
  valueLabel: 'Volume left',
  graph: { x: 'Time', y: 'Volume' },
  explain: {
    title: 'Pressure is how water keeps its volume',
    paragraphs: [
      'Whenever more water heads into a spot than out of it, pressure rises there at once, just enough to turn the extra away. This is the rule ∇·u = 0.',
      'At the foot of the column, that pressure turns a fall into a sideways rush. Without it, nothing tells one drop that another is in the way.',
    ],
  },
  limits:
    'No real liquid or gas behaves like this: the switch only shows what the term does. The film that remains is one grid cell thick. Real water does squash, but by just a few parts in a million at the bottom of this tank.',
  labHint: 'Let the water collapse, then open the controls and switch the pressure solve back on.',
};
