// SCAFFOLD

export function SyncSettings() {
  return null;
}
