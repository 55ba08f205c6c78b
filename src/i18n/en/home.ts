export const home = {
  lab: { title: 'Lab', description: 'Pour, stir, tilt and measure.', open: 'Open', label: 'Open the Lab' },
  lessonGroups: { basics: 'Lessons' },
  lessonTitles: {
    swirl: 'Why a swirl fades',
    hydrostatic: 'What holds water up',
    sphere: 'How flow turns',
    incompressible: "Why water doesn't squash",
  },
  numberedTitle: '{{number}}. {{title}}',
  lessonStates: { notStarted: 'Not started', inProgress: 'In progress', completed: 'Completed' },
  equation: { title: 'The equation', hint: 'Tap a term to see what it means.' },
} as const;
