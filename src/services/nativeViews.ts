import type { ComponentType, PropsWithChildren } from 'react';
import type { LocalDate } from '../domain/localDate';

export interface GradientProps {
  colors: string[];
  /** Points in the unit square, with the origin at the top left. */
  start: { x: number; y: number };
  end: { x: number; y: number };
  locations?: number[];
}

export interface DatePickerProps {
  title: string;
  value: LocalDate;
  onConfirm(date: LocalDate): void;
  onDismiss(): void;
}

export interface NativeViews {
  /** Provides the safe-area and keyboard contexts. */
  InsetsProvider: ComponentType<PropsWithChildren>;
  /** Fills its parent, has no children and ignores touches. */
  Gradient: ComponentType<GradientProps>;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
