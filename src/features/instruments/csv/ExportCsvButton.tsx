import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useParam } from '../../../state/labStore';
import { Button, showToast } from '../../../ui';
import { useInstrumentStore } from '../instrumentStore';
import { createHistoryColumns } from './columns';
import { formatCsv, type Column } from './formatCsv';

interface ExportCsvButtonProps {
  /** The last part of the file's name. */
  readonly kind: 'graph' | 'profile';
  readonly isCompact?: boolean;
  /** Null while there is no data. */
  readonly createColumns: (() => Column[]) | null;
}

export function ExportCsvButton({ kind, isCompact = true, createColumns }: ExportCsvButtonProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { sharing } = useServices();
  const scene = useParam('scene');

  function exportCsv(): void {
    const bytes = new TextEncoder().encode(formatCsv(createColumns?.() ?? [], i18n.language));
    sharing
      .shareFile({ name: `fluid-lab-${scene}-${kind}.csv`, mimeType: 'text/csv', bytes })
      .catch(() => showToast(t('instruments.exportFailed'), { kind: 'error' }));
  }

  return (
    <Button
      isCompact={isCompact}
      icon={Download}
      label={t('instruments.exportCsv')}
      disabled={!createColumns}
      onPress={exportCsv}
    />
  );
}

export function ExportHistoryButton({ isCompact }: Pick<ExportCsvButtonProps, 'isCompact'>): ReactElement {
  const hasSamples = useInstrumentStore(({ samples }) => samples.length > 0);
  const createColumns = (): Column[] => createHistoryColumns(useInstrumentStore.getState().samples);
  return <ExportCsvButton kind="graph" isCompact={isCompact} createColumns={hasSamples ? createColumns : null} />;
}
