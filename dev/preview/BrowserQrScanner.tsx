import type { QrScannerProps } from '@wellmet/mobile/src/client/services/qr-scanner';
import decodeQr from 'jsqr';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { loadImage } from './dom-helpers';
import { getPreviewHost } from './preview-host';

const FRAME_SIZE_PX = 720;
const CODE_SIZE_PX = 420;
const QUIET_ZONE_PX = 24;
const FRAME_INTERVAL_MS = 200;

function findVisibleCodes(): Element[] {
  return Object.values(getPreviewHost().phones.getState())
    .filter((phone) => phone.document !== document)
    .flatMap((phone) => [...phone.document.querySelectorAll('[data-testid="qr-code"] svg')])
    .filter((svg) => svg.checkVisibility() && !svg.closest('[aria-hidden="true"]'));
}

/** Draws `svg` as the camera's frame and decodes the pixels. */
async function captureFrame(
  context: CanvasRenderingContext2D,
  svg: Element,
): Promise<string | undefined> {
  const image = await loadImage(
    `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`,
  );
  const offset = (FRAME_SIZE_PX - CODE_SIZE_PX) / 2;
  const paddedSize = CODE_SIZE_PX + 2 * QUIET_ZONE_PX;
  context.fillStyle = 'white';
  context.fillRect(offset - QUIET_ZONE_PX, offset - QUIET_ZONE_PX, paddedSize, paddedSize);
  context.drawImage(image, offset, offset, CODE_SIZE_PX, CODE_SIZE_PX);
  const { data } = context.getImageData(0, 0, FRAME_SIZE_PX, FRAME_SIZE_PX);
  return decodeQr(data, FRAME_SIZE_PX, FRAME_SIZE_PX)?.data;
}

/** A camera aimed at the code on another phone's screen. A click aims at the next such phone. */
export function BrowserQrScanner({ onScan }: QrScannerProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [clickCount, setClickCount] = useState(0);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    const timer = setInterval(async () => {
      const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
      const codes = findVisibleCodes();
      const svg = codes[clickCount % codes.length];
      if (!context || !svg) return context?.reset();
      const text = await captureFrame(context, svg);
      if (text && canvasRef.current) reportScan(text);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clickCount]);

  return (
    <canvas
      ref={canvasRef}
      width={FRAME_SIZE_PX}
      height={FRAME_SIZE_PX}
      onClick={() => setClickCount(clickCount + 1)}
      style={{ width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
