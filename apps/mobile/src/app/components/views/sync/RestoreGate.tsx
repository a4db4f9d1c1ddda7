// SCAFFOLD
import type { ReactNode } from 'react';

export function RestoreGate(props: { children: ReactNode }) {
  return props.children;
}
