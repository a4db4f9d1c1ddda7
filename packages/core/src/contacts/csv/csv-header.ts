import { isContactHeader, mapColumns, type CsvColumns } from './csv-columns';
import { splitCsvRows } from './csv-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;

export interface CsvHeader {
  delimiter: string;
  /** Starts at 1, as in a spreadsheet. */
  rowNumber: number;
  columns: CsvColumns;
}

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\r?\n|\r/g, '\n');
}

/** Finds the row and the delimiter that give the most known columns. Rows above it are a title. */
export function findCsvHeader(headText: string): CsvHeader | undefined {
  const text = normalizeLineEnds(headText);
  let bestHeader: CsvHeader | undefined;
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    for (const { cells } of splitCsvRows(text, delimiter)) {
      rowNumber += 1;
      if (rowNumber > MAX_HEADER_ROW_NUMBER) break;
      const header = { delimiter, rowNumber, columns: mapColumns(cells ?? []) };
      if (isContactHeader(header.columns) && isBetterHeader(header, bestHeader)) {
        bestHeader = header;
      }
    }
  }
  return bestHeader;
}

function isBetterHeader(header: CsvHeader, bestHeader: CsvHeader | undefined): boolean {
  // In a file without a header, a row of data can hold a label such as "Mobile".
  if (header.columns.names.some((name) => /\S@\S|\d{3}[ -]?\d{4}/.test(name))) return false;
  if (!bestHeader) return true;
  const { names, indexesByField } = header.columns;
  const extraFieldCount = indexesByField.size - bestHeader.columns.indexesByField.size;
  if (extraFieldCount !== 0) return extraFieldCount > 0;
  // "Name;;" gives one known column with any delimiter.
  return (
    header.rowNumber === bestHeader.rowNumber && names.length > bestHeader.columns.names.length
  );
}
