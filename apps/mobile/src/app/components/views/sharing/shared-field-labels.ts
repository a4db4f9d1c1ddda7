import type { SharedField } from '@wellmet/core';

/** Repeated labels are counted: "Email (2)". */
export function listFieldLabels(fields: readonly SharedField[]): string[] {
  const countsByLabel = new Map<string, number>();
  for (const field of fields) {
    const label = field.kind === 'photo' ? 'Photo (file only)' : field.label;
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].map(([label, count]) => (count === 1 ? label : `${label} (${count})`));
}
