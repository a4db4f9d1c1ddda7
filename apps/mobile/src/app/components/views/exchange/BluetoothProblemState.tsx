import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import type { BluetoothProblem } from './use-bluetooth-problems';

export function BluetoothProblemState({ action, ...description }: BluetoothProblem) {
  return <EmptyState {...description}>{action && <Button {...action} />}</EmptyState>;
}
