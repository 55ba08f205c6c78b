import { parseNumber } from '../../../model/parseNumber';
import { TANK_SIZE } from '../../../model/physics';

const UNITS_PER_METRE: Readonly<Record<string, number>> = { cm: 100, mm: 1000 };

export type CoordinateError = 'notANumber' | 'outsideTank';

/** Returns metres. Accepts the unit m, cm or mm after the number. */
export function parseCoordinate(text: string): number | CoordinateError {
  const normalizedText = text.trim().toLowerCase();
  const unit = /[cm]?m$/.exec(normalizedText)?.[0] ?? '';
  const value = parseNumber(normalizedText.slice(0, normalizedText.length - unit.length));
  if (value === null) return 'notANumber';
  const coordinate = value / (UNITS_PER_METRE[unit] ?? 1);
  return coordinate >= 0 && coordinate <= TANK_SIZE ? coordinate : 'outsideTank';
}
