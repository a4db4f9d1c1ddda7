import { isEmailAddress } from '../../profile/contact-fields';

/** Separates the values of one cell in Wellmet's export. */
const LIST_SEPARATOR = '; ';

const FORMULA = String.raw`\s*[=+\-@＝＋－＠]|[\t\r]`;
/** Leading zeros, more than 11 digits, an exponent, or the shape of a date. */
const CONVERTED_NUMBER = String.raw`(?:0\d+|\d{12,}|\d+[eE]\d+|\d{1,4}[-/]\d\d?(?:[-/]\d{1,4})?)$`;

/**
 * Matches the cells that a spreadsheet would run or convert. The export puts an apostrophe before
 * them. Cells that only look escaped match too, so that `unescapeCell` is the exact inverse.
 */
export const UNSAFE_CELL_PATTERN = new RegExp(`^'*(?:${FORMULA}|${CONVERTED_NUMBER})`);

export function unescapeCell(cell: string): string {
  return cell[0] === "'" && UNSAFE_CELL_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** A value that contains a separator is quoted as in CSV. */
export function formatListCell(values: readonly string[]): string {
  return values
    .map((value) => (/^["\s]|\s$|[,;|\n]|:::| \/ /.test(value) ? quoteListValue(value) : value))
    .join(LIST_SEPARATOR);
}

function quoteListValue(value: string): string {
  return `"${value.replace(/"/g, '""')}"`;
}

/** A line break and Google's ":::" always separate values, as does the `separator` pattern. */
function createListParser(separator: string): (cell: string) => string[] {
  const anySeparator = String.raw`\n|:::|${separator}`;
  const separatorPattern = new RegExp(anySeparator);
  const valuePattern = new RegExp(
    String.raw`\s*(?:"([^"]*(?:""[^"]*)*)" *|([^\n]*?))(?:${anySeparator}|$)`,
    'g',
  );
  return function parseListCell(cell) {
    if (!cell.includes('"')) return cell.split(separatorPattern).map((value) => value.trim());
    return Array.from(
      cell.matchAll(valuePattern),
      ([, quotedValue, bareValue = '']) => quotedValue?.replace(/""/g, '"') ?? bareValue.trim(),
    );
  };
}

export const parseTextList = createListParser('[,;|]');

/** A space or slash separates only whole addresses, so that "Ada <ada@example.com>" is one value. */
export function parseEmailList(cell: string): string[] {
  return parseTextList(cell).flatMap((value) => {
    const parts = value.split(/[\s/]+/);
    return parts.every(isEmailAddress) ? parts : value;
  });
}

/** A comma or semicolon can also introduce an extension, or be the decimal mark of 4,2E+11. */
export const parsePhoneList = createListParser(
  String.raw`\||[,;](?!\d{1,6}\s*$|\d+E\+)|/ *(?=\+)| / (?=(?:\D{0,2}\d){9})`,
);

/** A URL can contain commas and semicolons, so those separate only before another address. */
export const parseUrlList = createListParser(
  String.raw`[,;|](?=\s|https?://|[\w-]+\.[a-z])| (?=https?://|www\.)`,
);
