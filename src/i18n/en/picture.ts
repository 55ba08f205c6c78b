export const picture = {
  export: 'Export picture',
  busy: 'Making the picture…',
  failure: 'The picture couldn’t be exported. Please try again.',
} as const;
