import type { FileStorage, KeyValueStorage, TokenStorage } from '@/device/types';

const TOKENS_KEY = 'tokens';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    loadTokens: async () => JSON.parse((await storage.getItem(TOKENS_KEY)) ?? 'null'),
    saveTokens: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(TOKENS_KEY),
  };
}

export interface ReadableFileStorage extends FileStorage {
  readFile(path: string): Promise<string>;
}

/** Keeps each file's text in `storage`, under its path. */
export function createFileStorage(storage: KeyValueStorage): ReadableFileStorage {
  async function readFile(path: string): Promise<string> {
    const text = await storage.getItem(path);
    if (text === null) throw new Error(`The file ${path} does not exist.`);
    return text;
  }

  return {
    readFile,
    writeFile: storage.setItem,
    deleteFile: storage.removeItem,
    async moveFile(sourcePath, targetPath) {
      await storage.setItem(targetPath, await readFile(sourcePath));
      await storage.removeItem(sourcePath);
    },
    async listFileNames(directory) {
      const paths = (await storage.getAllKeys()).filter((path) => path.startsWith(`${directory}/`));
      return paths.map((path) => path.slice(directory.length + 1));
    },
  };
}
