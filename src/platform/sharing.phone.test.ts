import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet receives a complete file, also when the name was used before', async () => {
  const receivedFiles = [];
  shareAsync.mockImplementation((uri, { mimeType }) => {
    const file = new File(uri);
    receivedFiles.push([file.name, mimeType, [...file.bytesSync()]]);
  });
  await sharing.shareFile({ name: 'probes.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) });
  await sharing.shareFile({ name: 'probes.csv', mimeType: 'text/csv', bytes: Uint8Array.of(4) });
  expect(receivedFiles).toEqual([
    ['probes.csv', 'text/csv', [1, 2, 3]],
    ['probes.csv', 'text/csv', [4]],
  ]);
});
