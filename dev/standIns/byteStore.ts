/** Where the file and database stand-ins keep their contents, by path. */
export interface ByteStore {
  readBytes(path: string): Promise<Uint8Array | undefined>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  deleteBytes(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export function createMemoryByteStore(): ByteStore {
  const bytesByPath = new Map<string, Uint8Array>();
  return {
    readBytes: async path => bytesByPath.get(path),
    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    async deleteBytes(path) {
      bytesByPath.delete(path);
    },
    listPaths: async () => [...bytesByPath.keys()],
  };
}
