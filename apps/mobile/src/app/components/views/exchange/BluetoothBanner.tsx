import { Banner } from '../../ui/elements/Banner';
import { useAdvertisingProblem, useScanProblem } from './use-bluetooth-problems';

/** Renders nothing while this phone can both find others and be found. */
export function BluetoothBanner() {
  const scanProblem = useScanProblem();
  const advertisingProblem = useAdvertisingProblem();
  const problem = scanProblem ?? advertisingProblem;
  return problem ? <Banner tone="warning" {...problem} /> : null;
}
