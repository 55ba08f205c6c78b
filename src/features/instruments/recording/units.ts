/** Keyed as `common.units`. A graph's axis covers at least `minSpan`, so that noise is not magnified. */
export const UNITS = {
  acceleration: { asciiSymbol: 'm/s^2', minSpan: 0.1 },
  energy: { asciiSymbol: 'J', minSpan: 0.1 },
  force: { asciiSymbol: 'N', minSpan: 0.1 },
  length: { asciiSymbol: 'm', minSpan: 0.1 },
  pressure: { asciiSymbol: 'Pa', minSpan: 20 },
  rate: { asciiSymbol: '1/s', minSpan: 1 },
  speed: { asciiSymbol: 'm/s', minSpan: 0.05 },
  time: { asciiSymbol: 's', minSpan: 2 },
  volume: { asciiSymbol: 'L', minSpan: 10 },
} as const;

export type UnitKey = keyof typeof UNITS;
