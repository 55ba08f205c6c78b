import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useParam } from '../../../state/labStore';
import { useControl } from '../../simulation/controllerContext';
import { ExportHistoryButton } from '../csv/ExportCsvButton';
import { useInstrumentStore, type QuantityKey } from '../instrumentStore';
import { ProbeTable } from '../probes/ProbeTable';
import { isProbeQuantityKey, PROBE_QUANTITY_KEYS } from '../recording/probeQuantities';
import { selectVisibleSamples } from '../recording/sampleLimits';
import { listTankQuantities } from '../recording/tankQuantities';
import { UNITS } from '../recording/units';
import { GraphCard } from './GraphCard';
import { createProbeSeries, createTankSeries } from './graphSeries';
import { QuantityBar } from './QuantityBar';
import { SphereForces } from './SphereForces';

function TimeGraph({ quantityKey }: { readonly quantityKey: QuantityKey }): ReactElement {
  const { t } = useTranslation();
  const samples = selectVisibleSamples(useInstrumentStore((state) => state.samples));
  const hasProbes = useControl(({ probes }) => probes.length > 0);
  const needsProbe = isProbeQuantityKey(quantityKey);
  return (
    <GraphCard
      quantityKey={quantityKey}
      xAxis={{ label: t('instruments.time'), unit: t('common.units.time'), minSpan: UNITS.time.minSpan }}
      series={needsProbe ? createProbeSeries(quantityKey, samples) : createTankSeries(quantityKey, samples)}
      message={needsProbe && !hasProbes ? t('instruments.needsProbe') : undefined}
    />
  );
}

/** A quantity against simulated time. */
export function GraphPanel(): ReactElement {
  const hasSphere = useParam('scene') === 'sphere';
  const hasProbes = useControl(({ probes }) => probes.length > 0);
  const selectedKey = useInstrumentStore((state) => state.graphQuantity);
  const keys = [...listTankQuantities(hasSphere), ...PROBE_QUANTITY_KEYS];
  const defaultKey = hasProbes ? 'pressure' : hasSphere ? 'drag' : 'energy';
  const quantityKey = selectedKey && keys.includes(selectedKey) ? selectedKey : defaultKey;
  return (
    <>
      <QuantityBar
        keys={keys}
        value={quantityKey}
        onChange={(graphQuantity) => useInstrumentStore.setState({ graphQuantity })}
      >
        <ExportHistoryButton />
      </QuantityBar>
      <TimeGraph quantityKey={quantityKey} />
      {hasSphere && <SphereForces />}
      <ProbeTable />
    </>
  );
}
