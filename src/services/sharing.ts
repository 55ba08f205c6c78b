export interface SharedFile {
  /** With its extension, and without a directory. */
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array<ArrayBuffer>;
}

/** Each method rejects on failure. Dismissing a share sheet is no failure. Browsers require a call from a tap handler. */
export interface Sharing {
  /** Opens the share sheet. A browser without one copies the text, which the caller should then say. */
  shareText(text: string): Promise<'shareSheet' | 'clipboard'>;
  copyText(text: string): Promise<void>;
  /** Opens the share sheet on phones, and downloads the file in a browser. */
  shareFile(file: SharedFile): Promise<void>;
}
