import { useTranslation } from 'react-i18next';
import type { ColumnMapping } from '../../domain/csv/columnMapping';
import type { Sheet } from '../../domain/csv/sheet';

interface ColumnOption {
  /** The column index. */
  value: number;
  title: string;
  /** A sample value. */
  subtitle: string | undefined;
}

/** Omits the empty columns, of which a spreadsheet can append thousands. */
export function useColumnOptions({ columns }: Sheet): ColumnOption[] {
  const { t } = useTranslation();
  return [...columns.entries()]
    .filter(([, { name, sampleValue }]) => name || sampleValue)
    .map(([index, { name, sampleValue }]) => ({
      value: index,
      title: name || t('csv.columns.unnamed', { columnNumber: index + 1 }),
      subtitle: sampleValue,
    }));
}

/** Returns undefined if `columnMapping` uses every column. */
export function useUnusedColumnsText(
  sheet: Sheet,
  columnMapping: ColumnMapping,
): string | undefined {
  const { t } = useTranslation();
  const usedIndexes = Object.values(columnMapping);
  const names = useColumnOptions(sheet)
    .filter(({ value }) => !usedIndexes.includes(value))
    .map(column => column.title)
    .join(', ');
  return names ? t('csv.review.unusedColumns', { names }) : undefined;
}
