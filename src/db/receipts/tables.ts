import type { Generated } from 'kysely';

interface ReceiptTable {
  id: string;
  entry_id: string;
  status: 'draft' | 'issued';
  number: number | null;
  issued_at: string | null;
  customer_name: string | null;
  show_note: Generated<0 | 1>;
  /** Read only once issued, like the copy of the business details below. */
  watermark: 0 | 1;
  business_name: string | null;
  currency: string | null;
  contact_line: string | null;
  address_text: string | null;
  logo_id: string | null;
}

interface LineItemTable {
  id: string;
  receipt_id: string;
  line_index: number;
  description: string;
  quantity_thousandths: number;
  unit_price_minor: number;
  total_minor: number;
}

export interface ReceiptTables {
  receipt: ReceiptTable;
  line_item: LineItemTable;
  receipt_counter: { id: 1; last_number: number };
  receipt_quota: { month_key: string; issued_count: number };
}
