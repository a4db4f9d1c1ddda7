// SCAFFOLD

export function ExchangeListener() {
  return null;
}
