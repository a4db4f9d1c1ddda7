import {
  formatConnectionsIncrementally,
  VCARD_MIME_TYPE,
  type Connection,
  type ContactFileFormat,
} from '@wellmet/core';
import { lightFormat } from 'date-fns/lightFormat';
import type { AccountContext } from '../account/account-context';
import { runInSlices } from './run-in-slices';

const FILE_TYPES: Record<ContactFileFormat, { extension: string; mimeType: string }> = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  vcard: { extension: 'vcf', mimeType: VCARD_MIME_TYPE },
};

/** Writes `connections`, private notes included, to a file and opens the share sheet with it. */
export async function exportConnections(
  account: AccountContext,
  connections: readonly Connection[],
  format: ContactFileFormat,
): Promise<void> {
  const { clock, shareSheet } = account.services;
  const { extension, mimeType } = FILE_TYPES[format];
  const text = await runInSlices(clock, formatConnectionsIncrementally(connections, format));
  await shareSheet.shareFile({
    fileName: `wellmet-connections-${lightFormat(clock.getNowMs(), 'yyyy-MM-dd')}.${extension}`,
    mimeType,
    bytes: new TextEncoder().encode(text),
  });
}
