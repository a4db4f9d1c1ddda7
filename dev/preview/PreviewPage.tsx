import { useStore } from 'zustand';
import { TEST_LOGINS } from '../emulators/test-logins';
import { ClockControls } from './controls/ClockControls';
import { HallControls } from './controls/HallControls';
import { PhoneControls } from './controls/PhoneControls';
import { getPreviewHost } from './preview-host';

const PAGE_CSS = `
  .preview { flex: 1; overflow: auto; padding: 16px; background: #0d0b14; color: #d6d0e0; color-scheme: dark; font: 13px system-ui; }
  .preview header, .preview main { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px 24px; margin-bottom: 16px; }
  .preview header { align-items: center; }
  .preview h1 { margin: 0; color: white; font-size: 16px; }
  .preview iframe { display: block; border: 0; outline: 1px solid #3a3450; }
  .preview fieldset { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; min-width: 0; margin: 12px 0 0; border: 1px solid #3a3450; border-radius: 8px; }
`;

interface PreviewPageProps {
  phoneCount: number;
  width: number;
  height: number;
}

export function PreviewPage({ phoneCount, width, height }: PreviewPageProps) {
  const phones = useStore(getPreviewHost().phones);
  return (
    <div className="preview">
      <style>{PAGE_CSS}</style>
      <header>
        <h1>Wellmet preview</h1>
        <ClockControls />
        <HallControls />
      </header>
      <main>
        {TEST_LOGINS.slice(0, phoneCount).map((login, index) => (
          <section key={login.id} style={{ width }}>
            <iframe
              name={`phone-${index}`}
              title={`Phone of ${login.displayName}`}
              src={`/?phone=${index}`}
              width={width}
              height={height}
            />
            {phones[index] && <PhoneControls phone={phones[index]} />}
          </section>
        ))}
      </main>
    </div>
  );
}
