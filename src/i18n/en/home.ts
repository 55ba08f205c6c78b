export const home = {
  lab: { title: 'Lab', description: 'Pour, stir, tilt and measure.', open: 'Open', label: 'Open the Lab' },
  lessonGroups: { basics: 'Lessons', advanced: 'Put theory to the test' },
  lessonTitles: {
    swirl: 'Why a swirl fades',
    hydrostatic: 'What holds water up',
    sphere: 'How flow turns',
    incompressible: "Why water doesn't squash",
    sloshing: 'How fast water sloshes',
    buoyancy: 'What lifts a ball',
    noSlip: 'Where liquid meets a wall',
    bernoulli: 'Through a narrow gap',
    similarity: 'When two flows match',
  },
  numberedTitle: '{{number}}. {{title}}',
  lessonStates: { notStarted: 'Not started', inProgress: 'In progress', completed: 'Completed' },
  equation: {
    title: 'The Navier-Stokes equations',
    hint: 'Tap a term to see what it means.',
    summary: 'The first line says what changes the flow at a point. The second says that water keeps its volume.',
  },
} as const;
