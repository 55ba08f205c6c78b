import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../ui';
import { useReadout } from '../simulation/controllerContext';
import type { SimulationReadouts } from '../simulation/controllerTypes';

type ReadoutProps = TextProps & { readonly selectText: (readouts: SimulationReadouts) => string };

/** A measured value that re-renders alone, and only when its text changes. */
export function Readout({ selectText, ...props }: ReadoutProps): ReactElement {
  return (
    <Text isNumeric {...props}>
      {useReadout(selectText)}
    </Text>
  );
}
