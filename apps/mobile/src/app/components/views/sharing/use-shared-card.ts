import { applyFieldChoices, type SharedCard } from '@wellmet/core';
import { useMemo } from 'react';
import { SHARED_FIELD_CHOICES } from '../../../../client/sharing/sharing-preferences';
import { useLocalValue, useOwnProfile } from '../../../hooks/use-records';

/** The user's card without the fields that they chose to leave out. */
export function useSharedCard(): SharedCard {
  const profile = useOwnProfile();
  const choices = useLocalValue(SHARED_FIELD_CHOICES);
  return useMemo(() => applyFieldChoices(profile, choices), [profile, choices]);
}
