// SCAFFOLD

export function EventBanner() {
  return null;
}
