// SCAFFOLD

export function SafetyRows(_props: { peerUserId: string; displayName: string; onAction?(): void }) {
  return null;
}
