import { useMemo } from 'react';
import { toLocalDate } from '../../domain/localDate';
import type { Calendar } from '../../domain/periods';
import { useClockValue } from './useClockValue';
import { useLocale } from './useLocale';

export function useCalendar(): Calendar {
  const today = useClockValue(toLocalDate);
  const { weekStartsOn } = useLocale();
  return useMemo(() => ({ today, weekStartsOn }), [today, weekStartsOn]);
}
