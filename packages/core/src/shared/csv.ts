import { stringify } from 'csv-stringify/sync';
import { moneyDecimal } from './money';

type DecimalCell = { decimal: string };
export type CsvCell = string | number | DecimalCell | null;

/** An amount that a spreadsheet reads as a number, with the currency's decimals. */
export function moneyCell(cents: number, currency: string): CsvCell {
  return { decimal: moneyDecimal(cents, currency) };
}

/**
 * Rows as CSV lines. Text that looks like a formula is marked as text, while negative numbers stay
 * numbers. With a header it starts a file, whose byte-order mark tells spreadsheets that it is UTF-8.
 */
export function toCsv(rows: CsvCell[][], header?: string[]): string {
  return stringify(header ? [header, ...rows] : rows, {
    bom: header !== undefined,
    record_delimiter: 'windows',
    // Some locales split on semicolons, and a lone line break must not end the row.
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({ value: String(value), escape_formulas: false }),
      object: (cell) => ({ value: String(cell.decimal), escape_formulas: false }),
    },
  });
}
