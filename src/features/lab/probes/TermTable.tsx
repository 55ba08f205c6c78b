import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { TERM_KEYS, type TermKey } from '../../../model/measurements';
import { spacing, useLayout } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { useLabLayout } from '../useLabLayout';
import { ARROW_KEYS } from './arrowGeometry';
import { SumDiagram } from './SumDiagram';
import { TermRow } from './TermRow';
import { useArrowSelector } from './useProbeArrows';

interface TermTableProps {
  readonly probe: Probe;
  readonly onPressTerm: (term: TermKey) => void;
}

/** The head-to-tail sum beside one row per term. A measurement re-renders only their leaves. */
export function TermTable({ probe, onPressTerm }: TermTableProps): ReactElement {
  const { fontScale } = useLayout();
  const { panel, panelWidth } = useLabLayout();
  const selectArrows = useArrowSelector(probe);
  const isStirred = useReadout((readouts) => selectArrows(readouts).some(({ key }) => key === 'stir'));
  const keys = isStirred ? ARROW_KEYS : TERM_KEYS;
  const height = panel.tableHeight;
  const isStacked = fontScale > 1.15;
  return (
    <View style={isStacked ? styles.stacked : [styles.table, { gap: panel.gap }]}>
      <SumDiagram selectArrows={selectArrows} width={(isStacked ? 0.5 : 0.24) * panelWidth} height={height} />
      <View role="list" style={[styles.rows, { minHeight: height }]}>
        {keys.map((key) => (
          <TermRow
            key={key}
            arrowKey={key}
            selectArrows={selectArrows}
            onPress={key === 'stir' ? undefined : () => onPressTerm(key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.sm },
  rows: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
