// SCAFFOLD

export function EventModeButton() {
  return null;
}
