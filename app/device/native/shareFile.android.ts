import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { getFileName } from '@/export/fileNames';
import { deleteIfExists, resolvePath, SHARE_DIRECTORY, toFileUrl } from './fileSystem';

/**
 * React Native's Share cannot attach a file on Android, and react-native-share serves only the cache directory.
 * The copy outlives the call, because the receiving app reads it later.
 */
export async function shareFile(path: string): Promise<void> {
  const copyPath = `${SHARE_DIRECTORY}/${getFileName(path)}`;
  await mkdir(SHARE_DIRECTORY);
  await deleteIfExists(copyPath);
  await copyFile(resolvePath(path), copyPath);
  await Share.open({ url: toFileUrl(copyPath), type: 'text/csv', failOnCancel: false });
}
