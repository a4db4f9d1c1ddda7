import { App } from '@wellmet/mobile/src/app/App';
import { use } from 'react';
import { useStore } from 'zustand';
import type { PreviewPhone } from './preview-host';

/** Removes what a phone does not draw: focus rings, scrollbar tracks and a teal switch thumb. */
const PHONE_CSS = `
  * { outline: none; scrollbar-width: none }
  div:has(+ input[role="switch"]) { background-color: white !important }
  /* A covered screen keeps its layout, as on a phone. FlashList would otherwise measure empty rows. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
`;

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
