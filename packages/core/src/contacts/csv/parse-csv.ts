import { findDateOrder } from '../contact-date';
import {
  createEmptyResult,
  createRefusal,
  MAX_CONTACTS_PER_FILE,
  type ContactFileResult,
} from '../contact-file-result';
import { scaleTaskProgress, type IncrementalTask } from '../incremental-task';
import { addRawContact, addSkippedContact } from '../validate-contact';
import type { CsvColumns } from './csv-columns';
import { readCsvContact } from './csv-contact';
import { normalizeLineEnds, type CsvHeader } from './csv-header';
import { splitCsvRows } from './csv-rows';

/** Each malformed row costs a scan of a whole chunk. */
const MAX_MALFORMED_ROW_COUNT = 100;
const SPLIT_PROGRESS = 0.15;

interface DataRow {
  rowNumber: number;
  cells: string[] | null;
}

export function* parseCsvIncrementally(
  fileText: string,
  header: CsvHeader,
): IncrementalTask<ContactFileResult> {
  const text = normalizeLineEnds(fileText);
  const rows: DataRow[] = [];
  let rowNumber = 0;
  let malformedRowCount = 0;
  for (const { cells, endIndex } of splitCsvRows(text, header.delimiter)) {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber) continue;
    if (cells === null) malformedRowCount += 1;
    if (cells === null || hasData(cells, header.columns)) rows.push({ rowNumber, cells });
    if (rows.length > MAX_CONTACTS_PER_FILE) return createRefusal('tooManyContacts');
    if (malformedRowCount > MAX_MALFORMED_ROW_COUNT) return createRefusal('unbalancedQuotes');
    yield (endIndex / text.length) * SPLIT_PROGRESS;
  }
  return yield* scaleTaskProgress(parseRows(rows, header.columns), SPLIT_PROGRESS, 1);
}

/** False for an empty row, and for a repeated header, which concatenated files have. */
function hasData(cells: string[], columns: CsvColumns): boolean {
  return cells.some((cell, index) => {
    const text = cell.trim();
    return text !== '' && text !== columns.names[index]?.trim();
  });
}

function* parseRows(rows: DataRow[], columns: CsvColumns): IncrementalTask<ContactFileResult> {
  const result = createEmptyResult();
  const columnCount = columns.names.length;
  const dateIndex = columns.indexesByField.get('metAt')?.[0] ?? -1;
  const dateOrder = findDateOrder(rows.map(({ cells }) => cells?.[dateIndex] ?? ''));
  const emptyIndexes = new Set(columns.ignoredIndexes);

  for (const [rowIndex, { rowNumber, cells }] of rows.entries()) {
    const location = `Row ${rowNumber}`;
    if (cells === null) {
      addSkippedContact(result, location, 'It has a misplaced quotation mark, or is far too long.');
    } else if (cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
      const cause = `It has ${cells.length} values for ${columnCount} columns. Check its separators and quotation marks.`;
      addSkippedContact(result, location, cause);
    } else {
      addRawContact(result, location, { ...readCsvContact(columns, cells), dateOrder });
      for (const index of emptyIndexes) if (cells[index]?.trim()) emptyIndexes.delete(index);
    }
    yield (rowIndex + 1) / rows.length;
  }

  const ignoredFields = columns.ignoredIndexes
    .filter((index) => !emptyIndexes.has(index))
    .map((index) => columns.names[index]?.trim() || `Column ${index + 1}`);
  return { ...result, ignoredFields };
}
