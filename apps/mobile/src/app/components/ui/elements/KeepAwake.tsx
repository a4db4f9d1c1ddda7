import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking while mounted. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
