import type { PreviewPhone } from '../preview-host';
import { SelectControl } from './SelectControl';

export function BillingControls({ phone }: { phone: PreviewPhone }) {
  const { billing } = phone.services;
  const { store } = billing;

  function switchPlatform(platform: 'ios' | 'android') {
    billing.setPlatform(platform);
    return phone.restartApp();
  }

  return (
    <fieldset>
      <legend>Store</legend>
      <SelectControl label="Platform" options={['ios', 'android']} onChange={switchPlatform} />
      <SelectControl
        label="Purchase"
        options={['purchased', 'cancelled', 'pending', 'notAllowed', 'storeFailed']}
        onChange={(purchaseOutcome) => Object.assign(store, { purchaseOutcome })}
      />
      <button onClick={() => phone.restartApp({ isPro: true })}>Buy a year of Pro</button>
      <button onClick={store.approvePendingPurchase}>Approve pending</button>
      <button onClick={store.renewSubscription}>Renew</button>
      <button onClick={store.expireSubscription}>Expire</button>
      <button onClick={store.refundSubscription}>Refund</button>
    </fieldset>
  );
}
