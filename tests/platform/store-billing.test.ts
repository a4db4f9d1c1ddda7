import { createStoreBilling } from '@wellmet/mobile/src/platform/billing/store-billing';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('sells through the StorePurchases module on iOS', () => {
  expect(createStoreBilling({}).canPurchase).toBe(true);
  expect(requireNativeModule).toHaveBeenCalledWith('StorePurchases');
});

it('sells nothing and loads no native module on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createStoreBilling({}).canPurchase).toBe(false);
  expect(requireNativeModule).not.toHaveBeenCalled();
});
