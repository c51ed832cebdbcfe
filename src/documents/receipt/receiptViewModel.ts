import type { Logo } from '../../domain/businessProfile';
import { formatQuantity } from '../../domain/lineItems';
import type { Locale } from '../../domain/locale';
import {
  createMoneyFormatter,
  type DecimalSeparator,
  type FormatMoney,
} from '../../domain/moneyFormat';
import type { LineItem, ReceiptDocument } from '../../domain/receipt/receipt';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { i18n } from '../../i18n/i18n';
import {
  type BusinessViewModel,
  createBusinessViewModel,
} from '../businessViewModel';

export interface ReceiptDetail {
  label: string;
  value: string;
}

export interface ReceiptLine {
  description: string;
  /** Null on the only line of a receipt without items. */
  pricing: { quantity: string; unitPrice: string } | null;
  total: string;
}

/** A receipt as formatted text. The screen, the PNG and the PDF all show it. */
export interface ReceiptViewModel {
  isDraft: boolean;
  business: BusinessViewModel;
  number: string;
  /** The number, the date and the customer, if there is one. */
  details: ReceiptDetail[];
  lines: ReceiptLine[];
  total: string;
  note: string | null;
  hasAppMark: boolean;
}

export function createReceiptViewModel(
  receipt: ReceiptDocument,
  logo: Logo | null,
  locale: Locale,
): ReceiptViewModel {
  const { sale, business } = receipt;
  const { languageTag, decimalSeparator } = locale;
  const formatMoney = createMoneyFormatter(languageTag, business.currency);
  const total = formatMoney(sale.amountMinor);
  const itemLines = receipt.items.map(item =>
    formatItemLine(item, formatMoney, decimalSeparator),
  );
  const saleLine = { description: sale.title, pricing: null, total };

  return {
    isDraft: receipt.isDraft,
    business: createBusinessViewModel(business, logo),
    number: formatReceiptNumber(receipt.number),
    details: listDetails(receipt, locale),
    lines: itemLines.length > 0 ? itemLines : [saleLine],
    total,
    note: receipt.showNote ? sale.note : null,
    hasAppMark: receipt.hasAppMark,
  };
}

export function formatItemLine(
  item: LineItem,
  formatMoney: FormatMoney,
  decimalSeparator: DecimalSeparator,
): ReceiptLine {
  return {
    description: item.description,
    pricing: {
      quantity: formatQuantity(item.quantityThousandths, decimalSeparator),
      unitPrice: formatMoney(item.unitPriceMinor),
    },
    total: formatMoney(item.totalMinor),
  };
}

function listDetails(
  { number, sale, customerName }: ReceiptDocument,
  locale: Locale,
): ReceiptDetail[] {
  const details: ReceiptDetail[] = [
    {
      label: i18n.t('receipt.document.number'),
      value: formatReceiptNumber(number),
    },
    {
      label: i18n.t('receipt.document.date'),
      value: locale.formatDate(sale.date, 'monthDayYear'),
    },
  ];
  if (customerName !== null) {
    details.push({
      label: i18n.t('receipt.document.customer'),
      value: customerName,
    });
  }
  return details;
}
