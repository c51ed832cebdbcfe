import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SnackbarContent {
  message: string;
  /** Adds an Undo button that restores this deletion. */
  undoDeletionId?: string;
}

/** At most one snackbar: a new one replaces the last. */
export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: (): SnackbarContent | null => null,
  reducers: {
    snackbarShown: (_, action: PayloadAction<SnackbarContent>) =>
      action.payload,
    snackbarDismissed: () => null,
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
