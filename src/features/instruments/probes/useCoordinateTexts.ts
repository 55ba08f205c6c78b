import { useState } from 'react';
import type { Vec3 } from '../../../model/vector';
import { AXIS_INDICES, type AxisIndex } from '../recording/sample';
import { parseCoordinate, type CoordinateError } from './parseCoordinate';

export interface CoordinateTexts {
  /** Typed and not yet committed. */
  readonly texts: Readonly<Partial<Record<AxisIndex, string>>>;
  readonly error: { readonly axis: AxisIndex; readonly cause: CoordinateError } | null;
  readonly setText: (axis: AxisIndex, text: string) => void;
  /** Returns `position` with the typed coordinates. If one is invalid, keeps the texts, sets `error` and returns null. */
  readonly commitTexts: () => Vec3 | null;
}

export function useCoordinateTexts(position: Vec3): CoordinateTexts {
  const [texts, setTexts] = useState<CoordinateTexts['texts']>({});
  const [error, setError] = useState<CoordinateTexts['error']>(null);

  function commitTexts(): Vec3 | null {
    const coordinates: [number, number, number] = [...position];
    for (const axis of AXIS_INDICES) {
      const result = texts[axis] === undefined ? position[axis] : parseCoordinate(texts[axis]);
      if (typeof result === 'string') {
        setError({ axis, cause: result });
        return null;
      }
      coordinates[axis] = result;
    }
    setTexts({});
    setError(null);
    return coordinates;
  }

  return { texts, error, commitTexts, setText: (axis, text) => setTexts({ ...texts, [axis]: text }) };
}
