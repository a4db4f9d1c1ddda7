// SCAFFOLD
import type { PreviewPhone } from '../preview-host';

export function TiltControls(_props: { phone: PreviewPhone }) {
  return null;
}
