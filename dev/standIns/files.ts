import { v4 as createUuid } from 'uuid';
import type { FileService } from '../../src/services/storage';
import type { ByteStore } from './byteStore';
import { fromBytes, toBytes } from './encoding';
import type { SwitchStore } from './switches';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

export interface FakeFiles extends FileService {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes `bytes` to a new file in the cache and returns its path. */
  writeCacheFile(extension: string, bytes: Uint8Array): Promise<string>;
  /** Returns the paths of the files at any depth under `directory`. */
  listFiles(directory: string): Promise<string[]>;
}

/** A directory is stored as an empty item whose path ends with a slash. */
export function createFakeFiles(
  switches: SwitchStore,
  store: ByteStore,
): FakeFiles {
  async function hasFile(path: string): Promise<boolean> {
    return (await store.listPaths()).includes(path);
  }

  async function listDescendants(directory: string): Promise<string[]> {
    const paths = await store.listPaths();
    return paths.filter(path => path.startsWith(`${directory}/`));
  }

  async function hasDirectory(path: string): Promise<boolean> {
    const isBuiltIn = ['', DOCUMENT_DIRECTORY, CACHE_DIRECTORY].includes(path);
    return isBuiltIn || hasFile(`${path}/`);
  }

  async function createDirectory(path: string): Promise<void> {
    if (!(await hasDirectory(path))) {
      await createDirectory(getParentDirectory(path));
      await store.writeBytes(`${path}/`, new Uint8Array());
    }
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await store.readBytes(path);
    if (bytes === undefined) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await switches.simulateOperation('fileWrite');
    if (!(await hasDirectory(getParentDirectory(path)))) {
      throw new Error(`The parent directory of ${path} does not exist`);
    }
    await store.writeBytes(path, bytes);
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    hasFile,
    readBytes,
    writeBytes,
    getByteCount: async path => (await readBytes(path)).length,
    readFile: async (path, encoding) =>
      fromBytes(await readBytes(path), encoding),
    writeFile: async (path, content, encoding) =>
      writeBytes(path, toBytes(content, encoding)),
    appendText: async (path, text) =>
      writeBytes(path, joinBytes(await readBytes(path), toBytes(text, 'utf8'))),
    async deletePath(path) {
      for (const deletedPath of [path, ...(await listDescendants(path))]) {
        await store.deleteBytes(deletedPath);
      }
    },
    getFileUri: async path => `file://${path}`,
    async writeCacheFile(extension, bytes) {
      const path = `${CACHE_DIRECTORY}/${createUuid()}.${extension}`;
      await writeBytes(path, bytes);
      return path;
    },
    listFiles: async directory =>
      (await listDescendants(directory)).filter(path => !path.endsWith('/')),
  };
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function joinBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}
