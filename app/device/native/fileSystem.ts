import { CachesDirectoryPath, DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/files`;
export const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** Returns the absolute path of a FileStorage path. */
export function resolvePath(path: string): string {
  // On Android, react-native-fs reads everything before a colon as a URI scheme.
  if (path.includes(':') || path.split('/').includes('..')) {
    throw new Error(`path must not contain a colon or a ".." segment, got "${path}".`);
  }
  return `${STORAGE_DIRECTORY}/${path}`;
}

/** Both platforms parse the URL, so an unescaped `#`, `?` or `%` would name another file. */
export function toFileUrl(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}
