export type FileEncoding = 'utf8' | 'base64';

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

/** All paths are absolute, without a URL scheme. Writing requires the parent directory to exist. */
export interface FileSystem {
  /** Holds the database and attachments. It is excluded from the system's backups. */
  dataDirectory: string;
  /** Holds only this app's temporary files. It is emptied at launch and after each deletion. */
  temporaryDirectory: string;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the direct children of an existing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  hasPath(path: string): Promise<boolean>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Replaces an existing file. */
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Appends text as UTF-8, or bytes. Creates the file if it is absent. */
  appendFile(path: string, content: string | Uint8Array): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. An absent path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes what a failed photo capture, pick or PDF left outside `temporaryDirectory`. */
  deleteLibraryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
