import type { GridSize } from './physics';

export const QUALITIES = ['low', 'medium', 'high'] as const;
export type Quality = (typeof QUALITIES)[number];

export const GRID_SIZE_BY_QUALITY: Readonly<Record<Quality, GridSize>> = { low: 32, medium: 48, high: 64 };

export interface AppSettings {
  /** Null until the device was measured or the user chose a value. */
  readonly quality: Quality | null;
  readonly haptics: boolean;
  readonly keepAwake: boolean;
  /** BCP 47 tag that selects number and date formats. */
  readonly locale: string;
}

export function createDefaultSettings(deviceLocale: string): AppSettings {
  return { quality: null, haptics: true, keepAwake: true, locale: deviceLocale };
}
