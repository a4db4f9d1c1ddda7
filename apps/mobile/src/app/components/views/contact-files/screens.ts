import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const CONTACT_FILES_SCREENS = {
  Import: ImportScreen,
  Export: ExportScreen,
};
