export const simulation = {
  preparing: 'Filling the tank…',
  failure: "This device can't run the simulation",
  failureHint: 'Its 3D graphics did not start. You can still read about each term of the equation from Home.',
  retry: 'Try again',
  slowFrames: 'The simulation is running slowly. A lower quality will help.',
  slowDevice: 'This device is running the simulation slowly.',
  lowerQuality: 'Lower quality',
  notices: {
    probeLimit: 'Three probes is the limit. Press and hold one to remove it.',
    noFreeWater: 'There is no free spot in the water for a probe.',
    tankFull: 'The tank is 90% full, so pouring has stopped.',
    flooded: 'This tank is already full of water, so there is no room to pour.',
    nonFinite: 'The simulation became unstable, so the scene was reset.',
    contextLost: 'The graphics were interrupted, so the scene was reset.',
  },
} as const;
