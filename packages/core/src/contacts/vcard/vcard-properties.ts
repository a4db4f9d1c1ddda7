import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import ICAL from 'ical.js';

export interface VCardProperty {
  /** Lower case, without the group. */
  name: string;
  /** Keys are in lower case. The property's group is under `group`. */
  parameters: Record<string, string | undefined>;
  /** Still has its backslash escapes. */
  value: string;
}

/**
 * Declares no value types, so that ical.js returns values as written. Its vCard types leave "\;"
 * escaped and misread a value that ends in an escaped backslash.
 */
const RAW_VALUE_DESIGN = { value: {}, param: {}, property: {}, propertyGroups: true };

/** iOS has exported CR CR LF. */
const LINE_END_PATTERN = /\r{0,2}\n|\r/;
const CONTENT_LINE_PATTERN = /^[\w.-]+(;[^:]{0,2000})?:/;
const QUOTED_PRINTABLE_LINE_PATTERN = /^[^:]*quoted-printable/i;
/** Some writers continue these values on the next line without folding. */
const MULTILINE_PROPERTY_PATTERN = /^([\w-]+\.)?(note|adr|label|photo|logo|sound|key)[;:]/i;
const NAME_AND_PARAMETERS_PATTERN = /^[\w.-]+;(?:"[^"]*"|[^:"])*/;
const PARAMETER_PATTERN = /;((?:"[^"]*"|[^;"])*)/g;

/** Parses the lines between BEGIN and END, or returns the first line that is not a property. */
export function parseVCardProperties(
  body: string,
): { properties: VCardProperty[] } | { invalidLine: string } {
  const properties: VCardProperty[] = [];
  for (const line of unfoldLines(body)) {
    const property = parseProperty(line);
    if (!property) return { invalidLine: line };
    properties.push(property);
  }
  return { properties };
}

function unfoldLines(body: string): string[] {
  const lines: string[][] = [];
  let segments: string[] = [];
  let hasSoftBreak = false;
  for (const text of body.split(LINE_END_PATTERN)) {
    let segment = text;
    if (!hasSoftBreak) {
      if (text === '') continue;
      if (segments.length > 0 && (text[0] === ' ' || text[0] === '\t')) {
        segment = text.slice(1);
      } else if (isUnfoldedContinuation(text, segments[0] ?? '')) {
        segment = `\n${text}`;
      } else {
        segments = [];
        lines.push(segments);
      }
    }
    hasSoftBreak =
      text.trimEnd().endsWith('=') && QUOTED_PRINTABLE_LINE_PATTERN.test(segments[0] ?? text);
    segments.push(hasSoftBreak ? segment.trimEnd().slice(0, -1) : segment);
  }
  return lines.map((lineSegments) => lineSegments.join('').trimStart()).filter(Boolean);
}

function isUnfoldedContinuation(text: string, previousLine: string): boolean {
  return !CONTENT_LINE_PATTERN.test(text) && MULTILINE_PROPERTY_PATTERN.test(previousLine);
}

function parseProperty(line: string): VCardProperty | undefined {
  if (!CONTENT_LINE_PATTERN.test(line)) return undefined;
  try {
    const normalizedLine = line.replace(NAME_AND_PARAMETERS_PATTERN, nameBareParameters);
    const [name, parameters, , value] = ICAL.parse.property(normalizedLine, RAW_VALUE_DESIGN);
    if (parameters.encoding?.toLowerCase() !== 'quoted-printable') {
      return { name, parameters, value };
    }
    const charset = normalizeEncoding(parameters.charset ?? 'utf-8');
    return charset ? { name, parameters, value: decodeQuotedPrintable(value, charset) } : undefined;
  } catch {
    // ical.js throws on malformed parameters.
    return undefined;
  }
}

/** vCard 2.1 writes ";CELL" for ";TYPE=CELL", which ical.js rejects. */
function nameBareParameters(nameAndParameters: string): string {
  return nameAndParameters.replace(PARAMETER_PATTERN, (match, parameter: string) => {
    if (parameter.includes('=')) return match;
    return `;${/^quoted-printable$/i.test(parameter) ? 'ENCODING' : 'TYPE'}=${parameter}`;
  });
}

function decodeQuotedPrintable(value: string, charset: string): string {
  // Whole ASCII runs are decoded, since the second byte of a Shift JIS character can be a literal.
  const text = value.replace(/[ -~]+/g, (run) => {
    const bytes = Uint8Array.from(run.match(/=[0-9a-f]{2}|./gi) ?? [], (token) =>
      token.length === 1 ? token.charCodeAt(0) : parseInt(token.slice(1), 16),
    );
    return legacyHookDecode(bytes, charset);
  });
  return text.replace(/\r\n?/g, '\n');
}
