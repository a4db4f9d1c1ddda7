// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ExportScreen() {
  return <Screen title="Export">{null}</Screen>;
}
