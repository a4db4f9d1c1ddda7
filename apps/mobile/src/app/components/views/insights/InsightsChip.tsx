// SCAFFOLD

export function InsightsChip() {
  return null;
}
