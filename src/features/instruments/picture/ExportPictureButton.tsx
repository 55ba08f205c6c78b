import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import type { ViewInstance } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useLabStore } from '../../../state/labStore';
import { Button, showToast } from '../../../ui';
import { useController, useReadout } from '../../simulation/controllerContext';
import { loadEncoding } from './loadEncoding';
import { PictureSheet, type PictureSheetProps } from './PictureSheet';

/** Pauses, and shares the tank with its probes, legends and status as a PNG file. */
export function ExportPictureButton(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { controls, readouts, capturePicture } = useController();
  const isRunning = useReadout(({ measurements }) => measurements.length > 0);
  const [isBusy, setIsBusy] = useState(false);
  const [sheetProps, setSheetProps] = useState<PictureSheetProps | null>(null);

  async function exportPicture(): Promise<void> {
    const { frames, viewSize } = controls.getState();
    const bounds = { y: 0, height: viewSize.height, ...frames[0], x: 0, width: viewSize.width };
    const [picture, { encodeDataUri, captureView }] = await Promise.all([capturePicture(bounds), loadEncoding()]);
    const source = { uri: encodeDataUri(picture), width: picture.width, height: picture.height };
    const sheet = await new Promise<ViewInstance>((onReady, onError) =>
      setSheetProps({ source, bounds, onReady, onError }),
    );
    const time = readouts.getState().measurements[0]?.time ?? 0;
    const name = `fluid-lab-${useLabStore.getState().params.scene}-${time.toFixed(2)}s.png`;
    await sharing.shareFile({ name, mimeType: 'image/png', bytes: await captureView(sheet) });
  }

  function handlePress(): void {
    setIsBusy(true);
    exportPicture()
      .catch((error: unknown) => {
        console.warn('picture export failed:', error);
        showToast(t('picture.failure'), { kind: 'error' });
      })
      .finally(() => {
        setSheetProps(null);
        setIsBusy(false);
      });
  }

  return (
    <>
      <Button
        label={t(isBusy ? 'picture.busy' : 'picture.export')}
        icon={ImageIcon}
        disabled={isBusy || !isRunning}
        onPress={handlePress}
      />
      {sheetProps && <PictureSheet {...sheetProps} />}
    </>
  );
}
