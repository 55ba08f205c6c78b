export const settings = {
  title: 'Settings',
  quality: {
    title: 'Quality',
    unmeasured: 'Fluid Lab picks one to suit this device when the water first runs. You can also choose now.',
    grid: '{{gridSize}}³ grid · {{cellSize}} cm cells',
    low: { name: 'Low', description: 'Fastest, and easiest on the battery.' },
    medium: { name: 'Medium', description: 'Finer splashes and eddies.' },
    high: { name: 'High', description: 'The most detail. Needs a fast device.' },
  },
  device: 'This device',
  haptics: { name: 'Haptics', description: 'A tick when you place a probe or step.' },
  keepAwake: { name: 'Keep screen awake while simulating', description: 'The screen can sleep again when you pause.' },
  reset: {
    title: 'Lessons',
    description: 'Start every lesson afresh. Saved setups stay.',
    button: 'Reset progress',
    confirmTitle: 'Reset progress?',
    confirmMessage: 'Every lesson goes back to “Not started” and your predictions are cleared. Your saved setups stay.',
    confirm: 'Reset',
    done: 'Lesson progress reset',
  },
  about: 'Fluid Lab {{version}} works offline and collects nothing.',
} as const;
