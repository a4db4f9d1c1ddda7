import { App } from '@wellmet/mobile/src/app/App';
import { use } from 'react';
import { useStore } from 'zustand';
import type { PreviewPhone } from './preview-host';

/** A phone draws no focus ring and no scrollbar track. */
const PHONE_CSS = 'input, textarea { outline: none } * { scrollbar-width: none }';

export function PhoneFrame({ phonePromise }: { phonePromise: Promise<PreviewPhone> }) {
  const phone = use(phonePromise);
  const { isRunning, launchCount } = useStore(phone.process);
  return (
    <>
      <style>{PHONE_CSS}</style>
      {isRunning && <App key={launchCount} services={phone.services} />}
    </>
  );
}
