// SCAFFOLD

export function RemindersButton() {
  return null;
}
