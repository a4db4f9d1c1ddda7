// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ReportScreen() {
  return <Screen title="Report">{null}</Screen>;
}
