import { exists } from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import { resolvePath, toFileUrl } from './fileSystem';

/** The iOS implementation; Android has its own in shareFile.android.ts. */
export async function shareFile(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  // The share sheet would open without an attachment.
  if (!(await exists(absolutePath))) throw new Error(`path "${path}" does not exist.`);
  await Share.share({ url: toFileUrl(absolutePath) });
}
