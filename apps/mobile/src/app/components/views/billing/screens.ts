import { PaywallScreen } from './PaywallScreen';

export const BILLING_SCREENS = {
  Paywall: PaywallScreen,
};
