// SCAFFOLD

export function AccountSettings() {
  return null;
}
