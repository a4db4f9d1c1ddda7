// SCAFFOLD
import type { PreviewPhone } from '../preview-host';

export function BluetoothControls(_props: { phone: PreviewPhone }) {
  return null;
}
