import { exists, mkdir, moveFile, readDir, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '@/device/types';
import { deleteIfExists, resolvePath, STORAGE_DIRECTORY } from './fileSystem';

async function createParentDirectory(absolutePath: string): Promise<void> {
  await mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export const files: FileStorage = {
  async listFileNames(directory) {
    const absolutePath = resolvePath(directory);
    if (!(await exists(absolutePath))) return [];
    return (await readDir(absolutePath)).filter((entry) => entry.isFile()).map(({ name }) => name);
  },

  async writeFile(path, text) {
    const absolutePath = resolvePath(path);
    await createParentDirectory(absolutePath);
    await writeFile(absolutePath, text, 'utf8');
  },

  async moveFile(sourcePath, targetPath) {
    if (sourcePath === targetPath) return;
    const absoluteTargetPath = resolvePath(targetPath);
    // iOS refuses to replace a file, but Android would overwrite it.
    if (await exists(absoluteTargetPath)) throw new Error(`targetPath "${targetPath}" already exists.`);
    await createParentDirectory(absoluteTargetPath);
    await moveFile(resolvePath(sourcePath), absoluteTargetPath);
  },

  async deleteFile(path) {
    await deleteIfExists(resolvePath(path));
  },
};
