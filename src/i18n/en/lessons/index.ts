import { bernoulli } from './bernoulli';
import { buoyancy } from './buoyancy';
import { hydrostatic } from './hydrostatic';
import { incompressible } from './incompressible';
import { noSlip } from './noSlip';
import { similarity } from './similarity';
import { sloshing } from './sloshing';
import { sphere } from './sphere';
import { swirl } from './swirl';

export const lessons = {
  steps: ['Predict', 'Watch', 'Compare', 'Explain'],
  stepList: 'Lesson steps',
  stepName: 'Go to {{name}}',
  stepCounter: '{{number}} of {{total}}',
  continue: 'Continue',
  finish: 'Finish',
  replay: 'Replay',
  restart: 'Start again',
  openLab: 'Open in the Lab',
  next: 'Next: {{title}}',
  view: 'The experiment: {{names}}',
  theory: 'Theory',
  graph: 'Graph of {{y}} against {{x}}',
  probeFields: {
    speed: 'Speed at\u00A0{{letter}}',
    pressure: 'Pressure at\u00A0{{letter}}',
    dynamicPressure: 'Pressure at\u00A0{{letter}}',
  },
  probeMedia: { air: 'In air', solid: 'In solid' },
  verdict: { right: 'Your prediction was right', wrong: 'Your prediction was wrong', choice: 'You chose:' },
  evidence: 'What your run measured',
  marks: { correct: 'Correct answer', wrong: 'Ruled out', chosen: 'Your prediction' },
  measuring: 'Finishing the experiment…',
  unmeasured: 'The measurements appear here once the experiment has run.',
  limits: 'Limits of the model',
  explore: 'Try this in the Lab',
  units: { centimeters: 'cm', flowRate: 'L/s', percent: '%' },
  pages: { swirl, hydrostatic, sphere, incompressible, sloshing, buoyancy, noSlip, bernoulli, similarity },
} as const;
