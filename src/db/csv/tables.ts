/** The last import, which is the only one that can be undone. */
interface CsvImportTable {
  id: 1;
  file_name: string;
  /** Equals `created_at` of each imported entry. */
  imported_at: string;
  first_sequence_number: number;
  last_sequence_number: number;
}

export interface CsvTables {
  csv_import: CsvImportTable;
}
