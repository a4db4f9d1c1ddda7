// SCAFFOLD
import type { PreviewPhone } from '../preview-host';

export function NotificationControls(_props: { phone: PreviewPhone }) {
  return null;
}
