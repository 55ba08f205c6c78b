export const setups = {
  title: 'Saved Setups',
  empty: 'No saved setups yet — save one from the Lab.',
  loading: 'Opening your saved setups',
  details: '{{scene}} · {{date}}',
  name: 'Setup name',
  nameLength: '{{length}} / {{maxLength}}',
  nameErrors: {
    empty: 'Type a name for this setup.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
    controlCharacter: "This name has a hidden control character that can't be saved. Type it instead of pasting it.",
  },
  save: 'Save',
  saveTitle: 'Save setup',
  saved: 'Setup saved',
  renameTitle: 'Rename setup',
  renameLabel: 'Rename {{name}}',
  delete: 'Delete',
  deleteTitle: 'Delete this setup?',
  deleteLabel: 'Delete {{name}}',
  // U+2068 and U+2069 keep a right-to-left name from reordering the sentence.
  deleteMessage: "“\u2068{{name}}\u2069” will be deleted. This can't be undone.",
} as const;
