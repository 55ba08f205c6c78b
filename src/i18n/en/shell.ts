export const shell = {
  appName: 'Fluid Lab',
  tabTitle: '{{title}} · {{appName}}',
  goHome: 'Go to Home',
  retry: 'Try again',
  writeFailure: "Couldn't save — try again",
  storage: {
    unavailable:
      "Your saved work can't be opened, so new changes last only until you close the app. If Fluid Lab is open in another tab, close that one. Private windows and addresses without https can't save.",
    newerVersion:
      'Your saved work comes from a newer version of Fluid Lab. It is safe: update the app to open it. Until then, new changes last only until you close the app.',
    writeFailed: "Your latest changes aren't saved yet. Free some space on this device, then try again.",
  },
  notFound: {
    route: {
      title: 'Page not found',
      message: "This link doesn't lead anywhere in Fluid Lab. Part of it may be missing.",
    },
    lesson: { title: 'Lesson not found', message: 'There is no lesson at this link. Home lists all of them.' },
    term: { title: 'Term not found', message: 'The equation has no term at this link. Tap one of these instead.' },
  },
  crash: { title: 'Something went wrong', message: 'Your saved setups and lesson progress are not affected.' },
} as const;
