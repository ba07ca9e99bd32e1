import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

export interface ExportFile {
  userId: string;
  /** Relative to the FileStorage, because iOS moves the app's directory on an update. */
  path: string;
  screen: string;
  createdAt: number;
}

export interface ExportsState {
  /** Newest first. */
  files: ExportFile[];
}

const initialState: ExportsState = { files: [] };

export const exportsSlice = createSlice({
  name: 'exports',
  initialState,
  reducers: {
    exportSaved(state, action: PayloadAction<ExportFile>) {
      state.files.unshift(action.payload);
    },
    exportMoved(state, { payload }: PayloadAction<{ sourcePath: string; targetPath: string }>) {
      const file = state.files.find(({ path }) => path === payload.sourcePath);
      if (file) file.path = payload.targetPath;
    },
    exportDeleted(state, action: PayloadAction<string>) {
      state.files = state.files.filter(({ path }) => path !== action.payload);
    },
  },
});

export const { exportSaved, exportMoved, exportDeleted } = exportsSlice.actions;

export const selectUserExports = createSelector(
  [(state: RootState) => state.exports.files, (state: RootState) => state.session.profile?.id],
  (files, userId) => files.filter((file) => file.userId === userId)
);
