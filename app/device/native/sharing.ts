import { Share } from 'react-native';
import type { Sharing } from '@/device/types';
import { deleteIfExists, SHARE_DIRECTORY } from './fileSystem';
import { shareFile } from './shareFile';

export const sharing: Sharing = {
  shareFile,
  async shareText(text) {
    await Share.share({ message: text });
  },
  deleteTemporaryCopies: () => deleteIfExists(SHARE_DIRECTORY),
};
