// SCAFFOLD

export function NotificationListener() {
  return null;
}
