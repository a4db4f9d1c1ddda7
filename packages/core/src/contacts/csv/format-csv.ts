import Papa from 'papaparse';
import type { Contact } from '../contact';
import { formatSocialText } from '../social-text';
import { formatListCell, UNSAFE_CELL_PATTERN } from './csv-cells';

const LINE_END = '\r\n';

const CELL_FORMATTERS: Record<string, (contact: Contact) => string | undefined> = {
  name: ({ displayName }) => displayName,
  headline: ({ headline }) => headline,
  company: ({ company }) => company,
  emails: ({ emails }) => formatListCell(emails),
  phones: ({ phones }) => formatListCell(phones),
  links: ({ links }) => formatListCell(links.map((link) => link.url)),
  socials: ({ socials }) => formatListCell(socials.map(formatSocialText)),
  tags: ({ tags }) => formatListCell(tags),
  metAt: ({ metAt }) => metAt,
  metPlace: ({ metPlace }) => metPlace,
  notes: ({ notes }) => notes,
  message: ({ message }) => message,
  linkLabels: ({ links }) =>
    links.some((link) => link.label) ? formatListCell(links.map((link) => link.label)) : '',
  themeId: ({ themeId }) => themeId,
};

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export const CSV_HEADER_LINE = `\ufeff${Object.keys(CELL_FORMATTERS).join(',')}${LINE_END}`;

export function formatCsvRow(contact: Contact): string {
  const cells = Object.values(CELL_FORMATTERS).map((formatCell) => formatCell(contact));
  return Papa.unparse([cells], { escapeFormulae: UNSAFE_CELL_PATTERN }) + LINE_END;
}
