import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../domain/csv/sheet';

/** Returns the name of each column. An unnamed one gets its position. */
export function useColumnNames({ columns }: Sheet): string[] {
  const { t } = useTranslation();
  return columns.map(
    ({ name }, index) =>
      name || t('csv.columns.unnamed', { columnNumber: index + 1 }),
  );
}
