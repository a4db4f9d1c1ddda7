// SCAFFOLD
import type { PreviewPhone } from '../preview-host';

export function LocationControls(_props: { phone: PreviewPhone }) {
  return null;
}
