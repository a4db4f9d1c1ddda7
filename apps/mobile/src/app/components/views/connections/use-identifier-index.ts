import { indexIdentifiers } from '@wellmet/core';
import { useEffect } from 'react';
import { processInBatches } from '../../../../client/connections/process-in-batches';
import { useAccount } from '../../../providers/contexts';

/** Prepares the search for a scanned card's duplicate while the user aims the camera. */
export function useIdentifierIndex(): void {
  const { records, services } = useAccount();
  useEffect(
    () => processInBatches(services.clock, records.connections.getAll(), indexIdentifiers),
    [records, services],
  );
}
