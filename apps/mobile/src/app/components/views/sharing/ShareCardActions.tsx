// SCAFFOLD

export function ShareCardActions() {
  return null;
}
