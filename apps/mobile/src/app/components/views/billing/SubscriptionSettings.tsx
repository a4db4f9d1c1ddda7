// SCAFFOLD

export function SubscriptionSettings() {
  return null;
}
