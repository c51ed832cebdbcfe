export type FileEncoding = 'utf8' | 'base64';

/** Paths are absolute, without a URI scheme or percent-encoding. */
export interface FileService {
  /** Persistent. Its location changes between launches: never store it. */
  documentDirectory: string;
  /** The system may empty it while the app is not running. */
  cacheDirectory: string;
  /** With `utf8`, an invalid byte sequence becomes U+FFFD. */
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Replaces an existing file. The parent directory must exist. */
  writeFile(
    path: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
  /** Appends UTF-8 text to an existing file. */
  appendText(path: string, text: string): Promise<void>;
  /** Creates missing parents too. Does nothing if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Deletes a file or a directory tree. Does nothing if it is missing. */
  deletePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Returns a URI that `Image` can load. */
  getFileUri(path: string): Promise<string>;
}

/** The platform keystore. Its items are in no backup. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
