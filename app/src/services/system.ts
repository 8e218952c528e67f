export interface SecureStorage {
  findItem(key: string): Promise<string | undefined>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Pbkdf2Options {
  password: string;
  salt: Uint8Array;
  iterationCount: number;
  byteCount: number;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** PBKDF2-HMAC-SHA256, computed natively and off the JavaScript thread. */
  derivePbkdf2Key(options: Pbkdf2Options): Promise<Uint8Array>;
}

export interface DeviceInfo {
  /** A BCP 47 tag such as `de-DE`. */
  getLocale(): string;
  /** A generic name such as `iPad` or `Android tablet`. */
  getModelName(): string;
}

export interface SharedFile {
  path: string;
  mimeType: string;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  /**
   * `path` must be inside `FileSystem.temporaryDirectory`. On Android the receiving app may read
   * the file after the promise resolves.
   */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}

export interface PickedFile {
  /** A private copy that the caller deletes. */
  path: string;
  name: string;
}

/** Each method resolves to `undefined` if the user cancels. */
export interface Pickers {
  pickImage(): Promise<PickedFile | undefined>;
  pickDocument(): Promise<PickedFile | undefined>;
}

export interface SystemBrowser {
  openUrl(url: string): Promise<void>;
}

export interface PdfRenderer {
  renderPdf(html: string, outputPath: string): Promise<void>;
}
