// SCAFFOLD
import type { ReactNode } from 'react';

export function CardArrival(props: { isAnimated: boolean; children: ReactNode }) {
  return props.children;
}
