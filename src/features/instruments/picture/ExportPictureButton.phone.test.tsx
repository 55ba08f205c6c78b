import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { decode } from 'fast-png';
import { createLoopFixture } from '../../../../dev/simulation/loopFixture';
import { ServicesContext } from '../../../services/services';
import { showToast } from '../../../ui';
import { ControllerContext } from '../../simulation/controllerContext';
import { ExportPictureButton } from './ExportPictureButton';

jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('AQID') }));
// Jest has no dynamic import.
jest.mock('./loadEncoding', () => ({ loadEncoding: () => jest.requireActual('./encoding') }));
jest.mock('../../../ui/toast', () => ({ showToast: jest.fn() }));

async function exportPicture(shareFile) {
  const { controller, clock } = createLoopFixture();
  controller.setViewSize({ width: 30, height: 20, pixelRatio: 3 });
  await render(
    <ServicesContext value={{ sharing: { shareFile } }}>
      <ControllerContext value={controller}>
        <ExportPictureButton />
      </ControllerContext>
    </ServicesContext>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Export picture' }));
  await act(() => clock.runRefresh());
  const image = await screen.findByTestId('picture-water', { includeHiddenElements: true }, { timeout: 10_000 });
  const { uri } = image.props.source;
  await fireEvent(image, 'load');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export picture' })).toBeEnabled(), {
    timeout: 10_000,
  });
  return decode(Buffer.from(uri.split(',')[1], 'base64'));
}

test("the water is drawn at the screen's resolution, and the captured view is shared", async () => {
  const shareFile = jest.fn().mockResolvedValue();
  expect(await exportPicture(shareFile)).toMatchObject({ width: 90, height: 60, channels: 4 });
  expect(shareFile.mock.calls).toEqual([
    [{ name: 'fluid-lab-dam-0.00s.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) }],
  ]);
});

test('a failed share shows a message, and the button works again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await exportPicture(() => Promise.reject(new Error('disk full')));
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('couldn’t be exported'), { kind: 'error' });
});
