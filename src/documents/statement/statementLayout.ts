import type { Locale } from '../../domain/locale';
import type { FormatMoney } from '../../domain/moneyFormat';

/** The formats and the width that every section of a statement uses. */
export interface StatementLayout {
  locale: Locale;
  formatMoney: FormatMoney;
  contentWidth: number;
}
