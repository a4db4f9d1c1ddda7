import { useNavigation } from '@react-navigation/native';
import { getErrorCode, type VerifiedLocation } from '@wellmet/core';
import { useState } from 'react';
import { verifyLocation } from '../../../../client/places/verify-location';
import { useAccount } from '../../../providers/contexts';
import { isLocationErrorCode, LOCATION_FAILURES, type LocationFailure } from './location-failures';

/** Show `failure` in a <LocationFailureDialog>. */
export function useLocationCheck() {
  const navigation = useNavigation();
  const account = useAccount();
  const [failure, setFailure] = useState<LocationFailure>();

  /** Resolves with undefined after a failure, and if the user has left the screen meanwhile. */
  async function checkLocation(): Promise<VerifiedLocation | undefined> {
    setFailure(undefined);
    try {
      const location = await verifyLocation(account);
      return navigation.isFocused() ? location : undefined;
    } catch (error) {
      const code = getErrorCode(error);
      if (!isLocationErrorCode(code)) throw error;
      if (navigation.isFocused()) setFailure(LOCATION_FAILURES[code]);
      return undefined;
    }
  }

  return { checkLocation, failure, setFailure };
}
