import { MetPersonScreen } from './MetPersonScreen';
import { MyQrScreen } from './MyQrScreen';
import { ScannedContactScreen } from './ScannedContactScreen';
import { ScannerScreen } from './ScannerScreen';

export const SHARING_SCREENS = {
  MyQr: MyQrScreen,
  MetPerson: MetPersonScreen,
  Scanner: ScannerScreen,
  ScannedContact: ScannedContactScreen,
};
