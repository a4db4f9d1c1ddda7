import { ReportScreen } from './ReportScreen';

export const REPORTS_SCREENS = {
  Report: ReportScreen,
};
