import { useMemo, type ReactElement } from 'react';
import { Text, type TextProps } from '../../ui';
import { useReadout } from '../simulation/controllerContext';
import { memoizeByMeasurement, type MeasurementSelector } from './memoizeByMeasurement';

interface ReadoutProps {
  readonly selectText: MeasurementSelector<string>;
}

/** Apart from `Text`, so that an update resolves no styles. */
function ReadoutString({ selectText }: ReadoutProps): string {
  return useReadout(useMemo(() => memoizeByMeasurement(selectText), [selectText]));
}

/** A measured value whose string re-renders alone, and only when it changes. */
export function Readout({ selectText, ...props }: ReadoutProps & TextProps): ReactElement {
  return (
    <Text isNumeric {...props}>
      <ReadoutString selectText={selectText} />
    </Text>
  );
}
