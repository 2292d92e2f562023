import Papa from 'papaparse';

export type Cell = string | number | null;

/** Without it Excel reads the file in the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula is marked as text. Numbers are left alone, so −2 stays one. */
export function writeCsv(rows: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
