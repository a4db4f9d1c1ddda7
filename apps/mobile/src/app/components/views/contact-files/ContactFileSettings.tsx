// SCAFFOLD

export function ContactFileSettings() {
  return null;
}
