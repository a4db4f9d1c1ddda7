// SCAFFOLD

export function NudgeSettings() {
  return null;
}
