// SCAFFOLD

export function BlockedPeopleRow() {
  return null;
}
