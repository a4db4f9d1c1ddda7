import { parseISO } from 'date-fns/parseISO';
import { foldSearchText } from '../connections/search-text';
import { findMonthNumber, IGNORED_DATE_WORDS, isWeekdayPrefix } from './date-words';

export type DateOrder = 'dayFirst' | 'monthFirst';

type ParsedDate =
  { status: 'valid'; dateTime: string } | { status: 'ambiguous' } | { status: 'invalid' };

type DateParts = [year: string, month: string, day: string];

const MAX_DATE_LENGTH = 64;
/** As in POSIX, 69 to 99 are in the 1900s. */
const TWO_DIGIT_YEAR_PIVOT = 69;
/** A date without a time gets local noon, so that a change of time zone rarely changes the day. */
const DEFAULT_TIME = '12:00';

const ISO_DATE_TIME_PATTERN = /^\d{4}-?\d\d-?\d\dT[\d:.]+(Z|[+-]\d\d(:?\d\d)?)?$/;
const TIME_PATTERN =
  /(?:t|\s+at\s+|\s+)(\d\d?)(:\d\d(?::\d\d(?:\.\d+)?)?)\s*([ap]m)?\s*(z|utc|gmt)?([+-]\d\d(?::?\d\d)?)?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[./-] ?(\d\d?)[./-] ?\d\d/;

/** The order that the dates of one column prove, as 25/3/2024 does; undefined if they conflict. */
export function findDateOrder(texts: readonly string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first = '', second = ''] = YEAR_LAST_PATTERN.exec(text.trim()) ?? [];
    const order = getProvenOrder(first, second);
    if (order) orders.add(order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Reads ISO 8601, numeric dates and month names. A time without a zone is local time. */
export function parseContactDate(text: string, columnOrder?: DateOrder): ParsedDate {
  if (text.length > MAX_DATE_LENGTH) return { status: 'invalid' };
  if (ISO_DATE_TIME_PATTERN.test(text)) return parseIsoDateTime(text);

  const foldedText = foldSearchText(text);
  const timeMatch = TIME_PATTERN.exec(foldedText);
  const parts = orderDateParts(splitDate(foldedText.slice(0, timeMatch?.index)), columnOrder);
  if (typeof parts === 'string') return { status: parts };
  const time = timeMatch ? formatIsoTime(timeMatch) : DEFAULT_TIME;
  const isoText = `${formatIsoDate(parts)}T${time}`;
  return ISO_DATE_TIME_PATTERN.test(isoText) ? parseIsoDateTime(isoText) : { status: 'invalid' };
}

function parseIsoDateTime(text: string): ParsedDate {
  const date = parseISO(text);
  const year = date.getUTCFullYear();
  // Stored datetimes have a four-digit year. An invalid date gives NaN.
  return year >= 1000 && year <= 9999
    ? { status: 'valid', dateTime: date.toISOString() }
    : { status: 'invalid' };
}

function splitDate(text: string): string[] {
  const words = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+|[a-z]+/g) ?? [];
  const [first = '', ...rest] = words.filter((word) => !IGNORED_DATE_WORDS.has(word));
  return rest.length === 3 && isWeekdayPrefix(first) ? rest : [first, ...rest];
}

function orderDateParts(
  tokens: string[],
  columnOrder: DateOrder | undefined,
): DateParts | 'ambiguous' | 'invalid' {
  const [first, second, third] = tokens;
  if (!first || !second || !third || tokens.length > 3) return 'invalid';
  if (/^\d{4}$/.test(first)) return [first, findMonthNumber(second) ?? second, third];

  const leadingMonth = findMonthNumber(first);
  if (leadingMonth) return [third, leadingMonth, second];
  const middleMonth = findMonthNumber(second);
  if (middleMonth) return [third, middleMonth, first];

  const isNumeric = Number(first) > 0 && Number(second) > 0 && /^(\d\d){1,2}$/.test(third);
  if (!isNumeric || (Number(first) > 12 && Number(second) > 12)) return 'invalid';
  const order = getProvenOrder(first, second) ?? columnOrder;
  if (!order && Number(first) !== Number(second)) return 'ambiguous';
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function getProvenOrder(first: string, second: string): DateOrder | undefined {
  const canFirstBeMonth = Number(first) <= 12;
  const canSecondBeMonth = Number(second) <= 12;
  if (canFirstBeMonth === canSecondBeMonth) return undefined;
  return canFirstBeMonth ? 'monthFirst' : 'dayFirst';
}

function formatIsoDate([year, month, day]: DateParts): string {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function formatIsoTime(timeMatch: RegExpExecArray): string {
  const [, hourText, minutesAndSeconds, meridiem, utcName, utcOffset] = timeMatch;
  let hour = Number(hourText);
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  const zone = utcOffset ?? (utcName ? 'Z' : '');
  return `${String(hour).padStart(2, '0')}${minutesAndSeconds}${zone}`;
}
