// SCAFFOLD

export function IncomingUrlListener() {
  return null;
}
