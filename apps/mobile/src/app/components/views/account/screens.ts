import { DeleteDataScreen } from './DeleteDataScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const ACCOUNT_SCREENS = {
  Privacy: PrivacyScreen,
  DeleteData: DeleteDataScreen,
};
