export const rewind = {
  time: 'Rewind time',
  timeText: '{{time}} s',
  latest: 'Latest moment',
  past: '{{time}} s back',
  seeking: 'Going to {{time}} s…',
  back: 'Back {{time}} s',
  forward: 'Forward {{time}} s',
  empty: 'Play for a moment, then drag the slider to go back in time.',
  note: 'Play repeats exactly what happened. Stir, pour or change a control to go a new way from here.',
} as const;
