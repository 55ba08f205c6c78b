import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReadout } from '../../simulation/controllerContext';
import { selectMedium } from './probeSelectors';

/** Shown while the probe has a reading. In air it stays mounted, because a splash covers a probe again and again. */
export function ReadingView({
  probeId,
  style,
  ...props
}: ViewProps & { readonly probeId: number }): ReactElement | null {
  const medium = useReadout((readouts) => selectMedium(readouts, probeId));
  if (medium === 'pending') return null;
  return <View style={[style, medium !== 'liquid' && styles.hidden]} {...props} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
