import { Suspense } from 'react';
import { PhoneFrame } from './PhoneFrame';
import { startPreviewPhone } from './preview-phone';
import { PreviewPage } from './PreviewPage';

const query = new URLSearchParams(window.location.search);
const phonePromise = query.has('phone') ? startPreviewPhone(Number(query.get('phone'))) : null;

/** The top window shows the page; each of its iframes loads this bundle again with `?phone=`. */
export function PreviewRoot() {
  if (phonePromise) {
    return (
      <Suspense>
        <PhoneFrame phonePromise={phonePromise} />
      </Suspense>
    );
  }
  return (
    <PreviewPage
      phoneCount={Number(query.get('phones') ?? 3)}
      width={Number(query.get('width') ?? 375)}
      height={Number(query.get('height') ?? 740)}
    />
  );
}
