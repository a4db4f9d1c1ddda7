import Papa from 'papaparse';

/** Bounds the work between two suspensions. A longer row counts as malformed. */
const CHUNK_LENGTH = 131_072;

interface CsvRow {
  /** Null when an unbalanced quote leaves the row's extent unknown. */
  cells: string[] | null;
  /** The index in the text at which the next row starts. */
  endIndex: number;
}

/**
 * Splits `text`, whose line ends are LF. After a malformed row it resumes at the next line, so that
 * one unbalanced quote does not consume the rest of the file.
 */
export function* splitCsvRows(text: string, delimiter: string): Generator<CsvRow> {
  let index = 0;
  while (index < text.length) {
    // Papa Parse drops a leading byte order mark without counting it in `meta.cursor`.
    if (text[index] === Papa.BYTE_ORDER_MARK) index += 1;
    const rows = parseWellFormedRows(text, index, delimiter);
    if (rows.length === 0) {
      const lineEndIndex = text.indexOf('\n', index);
      rows.push({ cells: null, endIndex: lineEndIndex === -1 ? text.length : lineEndIndex + 1 });
    }
    for (const row of rows) {
      index = row.endIndex;
      yield row;
    }
  }
}

/** Parses one chunk, up to its first malformed or incomplete row. */
function parseWellFormedRows(text: string, startIndex: number, delimiter: string): CsvRow[] {
  const chunk = text.slice(startIndex, startIndex + CHUNK_LENGTH);
  const isLastChunk = startIndex + chunk.length === text.length;
  const rows: CsvRow[] = [];
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const isComplete = isLastChunk || meta.cursor < chunk.length;
      if (errors.length > 0 || !isComplete) parser.abort();
      else rows.push({ cells: data, endIndex: startIndex + meta.cursor });
    },
  });
  return rows;
}
