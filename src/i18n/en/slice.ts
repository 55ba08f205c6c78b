export const slice = {
  plane: 'Slice plane',
  planes: { none: 'Off', x: 'Side (x)', y: 'Level (y)', z: 'Front (z)' },
  intro: 'Cut through the tank to see the colors, arrows and tracers on one plane.',
  position: 'Slice position',
  positionText: '{{axis}} = {{position}} m',
  note: 'Taps and dragged probes land on the plane. Tracers follow the part of the flow that runs along it.',
  lockRange: 'Lock color range',
  needsColor: 'Choose a color at the top first.',
  min: 'Minimum ({{unit}})',
  max: 'Maximum ({{unit}})',
  rangeErrors: {
    order: 'The minimum must be below the maximum.',
    magnitude: 'Use a number between −{{limit}} and {{limit}}.',
  },
} as const;
