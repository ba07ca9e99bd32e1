import { nanoid } from '@reduxjs/toolkit';
import { exportDeleted, exportMoved, exportSaved } from '@/store/exports';
import type { AppThunk } from '@/store/types';
import { findUnusedName } from './fileNames';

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
    const directory = `exports/${userId}`;
    const temporaryPath = `${directory}/${nanoid()}.tmp`;
    try {
      await device.files.writeFile(temporaryPath, text);
      const existingNames = await device.files.listFileNames(directory);
      const path = `${directory}/${findUnusedName(baseName, existingNames)}`;
      await device.files.moveFile(temporaryPath, path);
      dispatch(exportSaved({ userId, path, screen, createdAt: device.getNow().getTime() }));
      return path;
    } catch (error) {
      await device.files.deleteFile(temporaryPath);
      throw error;
    }
  };

export const renameExport =
  (sourcePath: string, fileName: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const targetPath = sourcePath.slice(0, sourcePath.lastIndexOf('/') + 1) + fileName;
    if (targetPath === sourcePath) return;
    await device.files.moveFile(sourcePath, targetPath);
    dispatch(exportMoved({ sourcePath, targetPath }));
  };

export const deleteExport =
  (path: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    await device.files.deleteFile(path);
    dispatch(exportDeleted(path));
  };
