import { InsightsScreen } from './InsightsScreen';

export const INSIGHTS_SCREENS = {
  Insights: InsightsScreen,
};
