import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Period } from '../domain/periods';

export interface PeriodSelection {
  period: Period;
  /** The `YYYY-MM` in which it was picked. It does not apply in another. */
  monthKey: string;
}

/** The period that the owner picked for Home and Insights, if any. */
export const periodSlice = createSlice({
  name: 'period',
  initialState: (): PeriodSelection | null => null,
  reducers: {
    periodSelected: (_, action: PayloadAction<PeriodSelection>) =>
      action.payload,
  },
});

export const { periodSelected } = periodSlice.actions;
