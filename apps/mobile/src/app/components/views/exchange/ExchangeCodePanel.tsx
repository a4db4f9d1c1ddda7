// SCAFFOLD

export function ExchangeCodePanel() {
  return null;
}
