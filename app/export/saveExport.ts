import { nanoid } from '@reduxjs/toolkit';
import { exportSaved } from '@/store/exports';
import type { AppThunk } from '@/store/types';
import { findUnusedName } from './fileNames';

export function getExportDirectory(userId: string): string {
  return `exports/${userId}`;
}

interface NewExport {
  screen: string;
  baseName: string;
  text: string;
}

/** Saves a file of the signed-in user under an unused name, and returns its path. A failure leaves no partial file. */
export const saveExport =
  ({ screen, baseName, text }: NewExport): AppThunk<Promise<string>> =>
  async (dispatch, getState, { device }) => {
    const userId = getState().session.profile?.id;
    if (!userId) throw new Error('saveExport requires a signed-in user.');
    const directory = getExportDirectory(userId);
    const temporaryPath = `${directory}/${nanoid()}.tmp`;
    try {
      await device.files.writeFile(temporaryPath, text);
      const existingNames = (await device.files.listFiles(directory)).map(({ name }) => name);
      const path = `${directory}/${findUnusedName(baseName, existingNames)}`;
      await device.files.moveFile(temporaryPath, path);
      dispatch(exportSaved({ userId, path, screen, createdAt: device.getNow().getTime() }));
      return path;
    } catch (error) {
      await device.files.deleteFile(temporaryPath);
      throw error;
    }
  };
