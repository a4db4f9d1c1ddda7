// SCAFFOLD

export function PrivacyRow() {
  return null;
}
