// SCAFFOLD
import type { PreviewPhone } from '../preview-host';

export function BillingControls(_props: { phone: PreviewPhone }) {
  return null;
}
