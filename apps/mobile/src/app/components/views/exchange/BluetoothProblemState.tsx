import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import type { BluetoothProblem } from './use-bluetooth-problems';

interface BluetoothProblemStateProps extends BluetoothProblem {
  /** A button for an alternative that needs no Bluetooth. */
  children?: ReactNode;
}

export function BluetoothProblemState({
  action,
  children,
  ...description
}: BluetoothProblemStateProps) {
  return (
    <EmptyState {...description}>
      {action && <Button {...action} />}
      {children}
    </EmptyState>
  );
}
