/** An in-memory @dr.pogodin/react-native-fs that rejects where iOS does. */
import { dirname } from 'node:path/posix';

/** A directory's content is null. */
export const contentByPath = new Map<string, string | null>();

function getContent(path: string) {
  const content = contentByPath.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

async function exists(path: string) {
  return contentByPath.has(path);
}

const mkdir = jest.fn(async (path: string) => {
  for (let parent = path; parent !== '/'; parent = dirname(parent)) {
    contentByPath.set(parent, null);
  }
});

async function stat(path: string) {
  return { size: getContent(path)?.length };
}

async function readFile(path: string) {
  return getContent(path);
}

async function writeFile(path: string, content: string) {
  contentByPath.set(path, content);
}

async function appendFile(path: string, content: string) {
  contentByPath.set(path, getContent(path) + content);
}

async function unlink(path: string) {
  getContent(path);
  for (const existingPath of contentByPath.keys()) {
    if (`${existingPath}/`.startsWith(`${path}/`)) {
      contentByPath.delete(existingPath);
    }
  }
}

async function copyFile(sourcePath: string, targetPath: string) {
  if (contentByPath.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  getContent(dirname(targetPath));
  contentByPath.set(targetPath, getContent(sourcePath));
}

async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  await unlink(sourcePath);
}

export const fsMock = {
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  LibraryDirectoryPath: '/Library',
  appendFile,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
};
