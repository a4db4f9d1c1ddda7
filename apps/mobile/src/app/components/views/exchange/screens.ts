import { ScanConfirmScreen } from './ScanConfirmScreen';
import { ScannedExchangeScreen } from './ScannedExchangeScreen';

export const EXCHANGE_SCREENS = {
  ScanConfirm: ScanConfirmScreen,
  ScannedExchange: ScannedExchangeScreen,
};
