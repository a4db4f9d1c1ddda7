import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '../../ui/elements/Badge';
import { useIsPro } from './use-pro-gate';

/** Marks a control that opens the Paywall. A Pro user sees nothing. */
export function ProBadge() {
  return useIsPro() ? null : <Badge label="Pro" icon={Lock} />;
}
