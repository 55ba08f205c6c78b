import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/sharing';
import { copyText } from './clipboard';

export const sharing: Sharing = {
  copyText,
  async shareText(text) {
    await Share.share({ message: text });
    return 'shareSheet';
  },
  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache: on Android the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
