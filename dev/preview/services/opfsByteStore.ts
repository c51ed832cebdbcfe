import { Mutex } from 'async-mutex';
import type { ByteStore } from '../../standIns/byteStore';

/** Keeps each path as one file in the origin private file system. */
export function createOpfsByteStore(): ByteStore {
  // A file cannot be read or removed while it is being written.
  const mutex = new Mutex();

  function runInRoot<Result>(
    operation: (root: FileSystemDirectoryHandle) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () =>
      operation(await navigator.storage.getDirectory()),
    );
  }

  return {
    readBytes: path =>
      runInRoot(async root => {
        const handle = await root.getFileHandle(encodeURIComponent(path));
        const file = await handle.getFile();
        return new Uint8Array(await file.arrayBuffer());
      }).catch(ignoreMissingFile),
    writeBytes: (path, bytes) =>
      runInRoot(async root => {
        const fileName = encodeURIComponent(path);
        const handle = await root.getFileHandle(fileName, { create: true });
        const stream = await handle.createWritable();
        await stream.write(bytes as Uint8Array<ArrayBuffer>);
        await stream.close();
      }),
    deleteBytes: path =>
      runInRoot(root => root.removeEntry(encodeURIComponent(path))).catch(
        ignoreMissingFile,
      ),
    listPaths: () =>
      runInRoot(async root => {
        const paths: string[] = [];
        for await (const fileName of root.keys()) {
          paths.push(decodeURIComponent(fileName));
        }
        return paths;
      }),
  };
}

function ignoreMissingFile(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
    throw error;
  }
}
