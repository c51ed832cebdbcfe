import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isInRange, type LocalDate } from '../domain/localDate';
import type { Period } from '../domain/periods';

export type PeriodOrigin = 'owner' | 'notification';

export interface PeriodSelection {
  period: Period;
  origin: PeriodOrigin;
  /** The `YYYY-MM` in which it was picked. It does not apply in another. */
  monthKey: string;
}

/** The selected period of Home and Insights, if any. */
export const periodSlice = createSlice({
  name: 'period',
  initialState: (): PeriodSelection | null => null,
  reducers: {
    periodSelected: (_, action: PayloadAction<PeriodSelection>) =>
      action.payload,
    /** Clears a notification's range if it would hide the entry's date. */
    entryLogged: (selection, { payload: date }: PayloadAction<LocalDate>) =>
      selection?.origin === 'notification' &&
      selection.period.kind === 'custom' &&
      !isInRange(date, selection.period.range)
        ? null
        : selection,
  },
});

export const { entryLogged, periodSelected } = periodSlice.actions;
