// SCAFFOLD

export function SyncOfferBanner() {
  return null;
}
