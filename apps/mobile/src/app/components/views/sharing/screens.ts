import { MyQrScreen } from './MyQrScreen';
import { ScannedContactScreen } from './ScannedContactScreen';
import { ScannerScreen } from './ScannerScreen';

export const SHARING_SCREENS = {
  MyQr: MyQrScreen,
  Scanner: ScannerScreen,
  ScannedContact: ScannedContactScreen,
};
