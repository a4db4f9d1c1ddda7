import type { Connection } from '../connections/connection';
import { convertConnectionToContact } from './contact';
import { CSV_HEADER_LINE, formatCsvRow } from './csv/format-csv';
import { runTaskToCompletion, type IncrementalTask } from './incremental-task';
import { formatVCard } from './vcard/format-vcard';

export type ContactFileFormat = 'csv' | 'vcard';

export function formatConnectionsCsv(connections: readonly Connection[]): string {
  return runTaskToCompletion(formatConnectionsIncrementally(connections, 'csv'));
}

export function formatConnectionsVCard(connections: readonly Connection[]): string {
  return runTaskToCompletion(formatConnectionsIncrementally(connections, 'vcard'));
}

/** The text includes the user's private notes and tags. */
export function* formatConnectionsIncrementally(
  connections: readonly Connection[],
  format: ContactFileFormat,
): IncrementalTask<string> {
  const parts = format === 'csv' ? [CSV_HEADER_LINE] : [];
  for (const [index, connection] of connections.entries()) {
    const contact = convertConnectionToContact(connection);
    parts.push(format === 'csv' ? formatCsvRow(contact) : formatVCard(contact));
    yield (index + 1) / connections.length;
  }
  return parts.join('');
}
