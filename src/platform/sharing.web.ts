import type { Sharing } from '../services/sharing';
import { copyText } from './clipboard';

/** Safari reads an object URL only after the user has confirmed the download. In ms. */
const OBJECT_URL_LIFETIME = 300_000;

export const sharing: Sharing = {
  copyText,
  async shareText(text) {
    try {
      await navigator.share({ text });
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'shareSheet';
      // Web Share is missing on plain http and in most desktop browsers, and a policy can deny it.
      await copyText(text);
      return 'clipboard';
    }
    return 'shareSheet';
  },
  shareFile({ name, mimeType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME);
    return Promise.resolve();
  },
};
